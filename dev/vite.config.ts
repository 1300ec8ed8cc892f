import { fileURLToPath } from 'node:url';
import { defineConfig, mergeConfig, normalizePath } from 'vite';
import { webApp } from '../apps/mobile/web/build.mts';
import { offlineApp } from '../apps/mobile/web/offline.mts';

const source = normalizePath(fileURLToPath(new URL('../apps/mobile/src', import.meta.url)));

export default defineConfig(({ mode }) =>
  mergeConfig(webApp(new URL('app/web', import.meta.url), mode), {
    plugins: [offlineApp()],
    // Vite doesn't look into workers by itself, and reloads the page when it meets their packages later.
    optimizeDeps: { entries: ['index.html', `${source}/**/*.worker.ts`] },
  }),
);
