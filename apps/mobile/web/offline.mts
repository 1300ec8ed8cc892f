import { fileURLToPath } from 'node:url';
import { VitePWA } from 'vite-plugin-pwa';

/** Makes a build installable, and gives it a service worker that lists its files. The dev server gets neither. */
export const offlineApp = () =>
  VitePWA({
    strategies: 'injectManifest',
    srcDir: fileURLToPath(new URL('serviceWorker', import.meta.url)),
    filename: 'sw.ts',
    injectRegister: false,
    includeManifestIcons: false,
    integration: {
      configureCustomSWViteBuild(config) {
        config.logLevel = 'warn';
      },
    },
    injectManifest: {
      rollupFormat: 'iife',
      globPatterns: ['**/*'],
      // The plugin lists this one by itself.
      globIgnores: ['manifest.webmanifest'],
      maximumFileSizeToCacheInBytes: 100_000_000,
    },
    manifest: {
      id: '/',
      name: 'Natural Hair Care Tracker',
      short_name: 'Natural Hair',
      description: 'Check products, run wash days and track growth, for Type 3 and Type 4 hair.',
      background_color: '#FBF5EE',
      theme_color: '#FBF5EE',
      icons: ['any', 'maskable'].flatMap((purpose) =>
        [192, 512].map((size) => ({
          src: `/icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
          purpose,
        })),
      ),
      shortcuts: [
        { name: 'Check a product', url: '/scan' },
        { name: 'Start wash day', url: '/wash/start' },
      ],
    },
  });
