import { defineConfig } from 'vite';
import { webApp } from '../apps/mobile/web/build.mts';

export default defineConfig(({ mode }) => webApp(new URL('app/web', import.meta.url), mode));
