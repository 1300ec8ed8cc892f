import { fileURLToPath } from 'node:url';
import pino from 'pino';
import { migrate } from './database';
import { exitWith, onShutdown } from './lifecycle';
import { productionDependencies } from './production';
import { createServer } from './server';

// The same path from src/ and from the bundle in dist/.
const webRoot = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

try {
  const dependencies = await productionDependencies();
  const { settings, database } = dependencies;
  await migrate(settings.databaseUrl);

  // Lines are written in batches, and at exit, so that no request waits for a write of its own.
  const logStream = pino.destination({ sync: false, minLength: 8192, periodicFlush: 200 });
  const { app } = await createServer({ ...dependencies, webRoot, logStream });
  onShutdown(async () => {
    app.log.info('shutting down');
    await app.close();
    await database.close();
  });
  await app.listen({ host: settings.host, port: settings.port });
} catch (error) {
  exitWith(error);
}
