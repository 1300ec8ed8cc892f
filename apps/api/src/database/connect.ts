import { Socket } from 'node:net';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pRetry from 'p-retry';
import pg from 'pg';
import { SECOND } from '../durations';
import { isUnavailable } from './errors';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** For prepared statements on the busiest paths. `pool.options` opens a connection for LISTEN. */
  pool: pg.Pool;
  /**
   * Runs `work` again, with backoff, after overload, a timeout or a lost connection. Inside it, query
   * only through `tx`: waiting for a second connection while holding one can starve the pool.
   */
  transaction: <T>(work: (tx: Db) => Promise<T>) => Promise<T>;
  close: () => Promise<void>;
}

/** Connects on first use. A `statementTimeout` of 0 allows statements of any length. */
export function connectDatabase(
  url: string,
  { poolSize = 10, statementTimeout = 10 * SECOND } = {},
): Database {
  // Either end may vanish without a word, so each gives up on the other after this long.
  const silence = 2 * statementTimeout;
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: 5 * SECOND,
    statement_timeout: statementTimeout,
    idle_in_transaction_session_timeout: silence,
    query_timeout: silence + statementTimeout,
  });
  // Unheard, these events end the process. The pool drops the connection, and any query on it rejects.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  // After `query_timeout` alone, a connection would return to the pool with half a transaction open.
  pool.on('connect', ({ connection: { stream } }) => {
    if (stream instanceof Socket) stream.setTimeout(silence, () => stream.destroy());
  });

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  function transaction<T>(work: (tx: Db) => Promise<T>): Promise<T> {
    // A COMMIT whose answer was lost may have taken effect, so that is never repeated.
    let committing = false;
    const attempt = () =>
      db.transaction().execute(async (tx) => {
        const result = await work(tx);
        committing = true;
        return result;
      });
    return pRetry(attempt, {
      retries: 3,
      minTimeout: 50,
      randomize: true,
      maxRetryTime: 15 * SECOND,
      shouldRetry: ({ error }) => !committing && isUnavailable(error),
    });
  }

  return { db, pool, transaction, close: () => pool.end() };
}
