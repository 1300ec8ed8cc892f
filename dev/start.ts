import {
  connectDatabase,
  createServer,
  diskFileStore,
  exitWith,
  migrate,
  onShutdown,
  OperatorError,
} from '@hair/api';
import { API_PREFIX } from '@hair/core/api';
import { systemClock } from '@hair/core/calendar';
import { createServer as createViteServer } from 'vite';
import { loadDemoData } from './demo';
import { describeDemoSignIns } from './demo/members';
import { createDatabaseIfMissing } from './postgres';
import { printingMailer } from './printingMailer';
import { simulatedPurchaseVerifier } from './purchaseVerifier';
import { devSettings } from './settings';

async function startWebApp(port: number, apiUrl: string) {
  const vite = await createViteServer({
    configFile: 'dev/vite.config.ts',
    // Clearing would take the sign-ins and printed mail with it.
    clearScreen: false,
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: { [`${API_PREFIX}/`]: { target: apiUrl, ws: true } },
    },
  });
  return vite.listen().catch((error: unknown) => {
    if (!String(error).includes('already in use')) throw error;
    throw new OperatorError(`Port ${port} is taken: stop what is using it, or set another WEB_PORT in .env.`);
  });
}

try {
  const { settings, webPort } = devSettings();
  await createDatabaseIfMissing(settings.databaseUrl);
  await migrate(settings.databaseUrl);

  const database = connectDatabase(settings.databaseUrl, { poolSize: settings.databasePoolSize });
  const { app, context } = await createServer({
    settings,
    database,
    files: diskFileStore(settings.mediaDir),
    clock: systemClock,
    mailer: printingMailer,
    purchaseVerifier: simulatedPurchaseVerifier,
  });
  const apiUrl = await app.listen({ host: settings.host, port: settings.port });
  const hasDemoData = await loadDemoData(context, apiUrl);
  const web = await startWebApp(webPort, apiUrl);
  onShutdown(async () => {
    await web.close();
    await app.close();
    await database.close();
  });

  console.log(`
Natural Hair Care Tracker is running. Mail is printed here, and Ctrl-C stops everything.

  App  http://localhost:${webPort}
  API  ${apiUrl}${API_PREFIX}

${hasDemoData ? describeDemoSignIns() : 'This database already had accounts, so it gets no demo data.'}
`);
} catch (error) {
  exitWith(error);
}
