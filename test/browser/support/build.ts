import { fileURLToPath } from 'node:url';

export const WEB_ROOT = fileURLToPath(new URL('../../../dev/app/web/dist', import.meta.url));

/** Browser tests run a production build of the development entry, served by the real API. */
export default async function buildWebApp() {
  const { build } = await import('vite');
  await build({
    configFile: fileURLToPath(new URL('../../../dev/vite.config.ts', import.meta.url)),
    logLevel: 'error',
  });
}
