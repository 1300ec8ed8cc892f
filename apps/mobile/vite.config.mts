import { defineConfig, mergeConfig } from 'vite';
import { webApp } from './web/build.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(webApp(new URL('web', import.meta.url), mode), { build: { outDir: '../dist' } }),
);
