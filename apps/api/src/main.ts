import { fileURLToPath } from 'node:url';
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

  const { app } = await createServer({ ...dependencies, webRoot });
  onShutdown(async () => {
    app.log.info('shutting down');
    await app.close();
    await database.close();
  });
  await app.listen({ host: settings.host, port: settings.port });
} catch (error) {
  exitWith(error);
}
