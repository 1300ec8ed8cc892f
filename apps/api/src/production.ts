import { access, constants, mkdir } from 'node:fs/promises';
import { systemClock } from '@hair/core/calendar';
import { config } from 'dotenv';
import { diskFileStore } from './adapters/diskFileStore';
import { smtpMailer } from './adapters/smtpMailer';
import type { Dependencies } from './context';
import { connectDatabase } from './database';
import { OperatorError, readSettings } from './settings';

/** The real adapters, from the environment and `.env`. A store's `purchaseVerifier` belongs here. */
export async function productionDependencies(
  options: { statementTimeout?: number } = {},
): Promise<Dependencies> {
  config();
  const settings = readSettings(process.env);
  try {
    await mkdir(settings.mediaDir, { recursive: true });
    await access(settings.mediaDir, constants.W_OK);
  } catch {
    throw new OperatorError(
      `MEDIA_DIR must be a folder that this user can write to, and ${settings.mediaDir} is not.`,
    );
  }
  return {
    settings,
    database: connectDatabase(settings.databaseUrl, { poolSize: settings.databasePoolSize, ...options }),
    mailer: smtpMailer(settings.smtp),
    files: diskFileStore(settings.mediaDir),
    clock: systemClock,
  };
}
