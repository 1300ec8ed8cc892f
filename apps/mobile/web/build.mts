import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import type { Plugin, UserConfig } from 'vite';
import { codeSplitting, compileAhead } from './chunks.mts';

const extensions = ['.mjs', '.js', '.ts', '.tsx', '.jsx', '.json'];
// Libraries for React Native ship their browser versions as `.web` files.
const resolve = {
  alias: { 'react-native': 'react-native-web' },
  extensions: [...extensions.map((extension) => `.web${extension}`), ...extensions],
};

// Without this, a drag silently does nothing: it tells Reanimated which values each of the list's callbacks
// reads. A browser has one thread, so Reanimated's and Gesture Handler's own files run as they are.
const worklets = () =>
  babel({
    include: /node_modules[\\/]react-native-draggable-flatlist[\\/].*\.[jt]sx?$/,
    exclude: [],
    plugins: ['react-native-worklets/plugin'],
  });

const head: Plugin = {
  name: 'head',
  transformIndexHtml: () =>
    [
      {
        tag: 'meta',
        attrs: {
          name: 'viewport',
          content:
            'width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content',
        },
      },
      {
        tag: 'meta',
        attrs: { name: 'theme-color', content: '#1B1214', media: '(prefers-color-scheme: dark)' },
      },
      { tag: 'meta', attrs: { name: 'theme-color', content: '#FBF5EE' } },
      { tag: 'link', attrs: { rel: 'icon', href: '/icon.svg' } },
      { tag: 'link', attrs: { rel: 'apple-touch-icon', href: '/apple-touch-icon.png' } },
    ].map((tag) => ({ ...tag, injectTo: 'head' })),
};

/** The Vite configuration for a page that runs the app. `root` holds its index.html. */
export function webApp(root: URL, mode: string): UserConfig {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: fileURLToPath(root),
    publicDir: fileURLToPath(new URL('public', import.meta.url)),
    plugins: [react(), worklets(), head, compileAhead],
    define,
    resolve,
    worker: { format: 'es' },
    optimizeDeps: { rolldownOptions: { resolve, transform: { define }, plugins: [worklets()] } },
    build: {
      emptyOutDir: true,
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 2000,
      rolldownOptions: { output: { codeSplitting } },
    },
  };
}
