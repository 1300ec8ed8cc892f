import type { Module } from '../../module';
import { mailCode } from './codes';
import { routes } from './routes';

export const authModule: Module = {
  routes,
  jobs: [mailCode],
  async sweep({ db, clock }) {
    const now = new Date(clock.now());
    await db.deleteFrom('signIns').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('mailedCodes').where('expiresAt', '<=', now).execute();
  },
};
