import { defineConfig, mergeConfig } from 'vite';
import { webApp } from './web/build.mts';
import { offlineApp } from './web/offline.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(webApp(new URL('web', import.meta.url), mode), {
    plugins: [offlineApp()],
    build: { outDir: '../dist' },
  }),
);
