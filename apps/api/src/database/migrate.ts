import { Migrator } from 'kysely/migration';
import { migrations } from '../migrations';
import { connectDatabase } from './connect';

/** Applies the missing migrations and names them. Processes that start together take turns on a lock. */
export async function migrate(url: string): Promise<string[]> {
  const { db, close } = connectDatabase(url, { poolSize: 1, statementTimeout: 0 });
  try {
    const provider = { getMigrations: () => Promise.resolve(migrations) };
    const { error, results = [] } = await new Migrator({
      db: db.withoutPlugins(),
      provider,
    }).migrateToLatest();
    if (error) throw error as Error;
    return results.map((result) => result.migrationName);
  } finally {
    await close();
  }
}
