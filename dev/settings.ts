import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { OperatorError, readSettings } from '@hair/api';
import { config } from 'dotenv';
import { databaseUrl } from './postgres';

const DATA = '.data';

/** Kept on disk, so that sign-ins survive a restart. */
function lastingSecret(): string {
  const file = `${DATA}/secret`;
  mkdirSync(DATA, { recursive: true });
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

/** The server's settings, with a default for each one that production requires. */
export function devSettings() {
  config();
  const { env } = process;
  const webPort = Number(env.WEB_PORT || 3000);
  if (!Number.isInteger(webPort) || webPort < 1 || webPort > 65535) {
    throw new OperatorError('WEB_PORT must be a whole number from 1 to 65535.');
  }
  const settings = readSettings({
    ...env,
    DATABASE_URL: databaseUrl(),
    APP_SECRET: env.APP_SECRET || lastingSecret(),
    MEDIA_DIR: env.MEDIA_DIR || `${DATA}/media`,
    CONTACT_EMAIL: env.CONTACT_EMAIL || 'care@example.com',
    LOG_LEVEL: env.LOG_LEVEL || 'warn',
    // Never used: mail is printed.
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'hello@example.com',
  });
  return { settings, webPort };
}
