import { userInfo } from 'node:os';
import { config } from 'dotenv';
import pg from 'pg';

/** `DATABASE_URL`, or else localhost as the current system user. `name` picks another database there. */
export function databaseUrl(name?: string): string {
  config();
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = `/${name ?? (url.pathname.slice(1) || 'hair_dev')}`;
  return url.href;
}

const nameIn = (url: string) => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A database cannot be created or dropped from inside itself. */
function maintenanceUrl(url: string): string {
  const maintenance = new URL(url);
  maintenance.pathname = '/postgres';
  return maintenance.href;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await run(url, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === '3D000')) throw error;
    await run(maintenanceUrl(url), `create database ${nameIn(url)} template template0 encoding 'UTF8'`);
  }
}

export async function dropDatabase(url: string): Promise<void> {
  const drop = `drop database if exists ${nameIn(url)}`;
  // Only a superuser may force out an autovacuum worker, which a plain drop stops for anyone.
  await run(maintenanceUrl(url), `${drop} with (force)`).catch(() => run(maintenanceUrl(url), drop));
}
