// An API process as in production, except that its media folder is full while it holds a file named "full".
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createServer } from '@hair/api';
import { productionDependencies } from '../../../apps/api/src/production';
import { diskFull } from '../../photos/helpers';

const { files, ...dependencies } = await productionDependencies();
const isFull = () => existsSync(path.join(dependencies.settings.mediaDir, 'full'));
const { app } = await createServer({
  ...dependencies,
  files: {
    ...files,
    write: (key, bytes) => (isFull() ? Promise.reject(diskFull()) : files.write(key, bytes)),
  },
});
process.on('disconnect', () => process.exit());
process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));
