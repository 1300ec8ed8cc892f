import type { Clock } from '@hair/core/calendar';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database';
import { createJobQueue, type JobQueue } from './jobs';
import type { Module } from './module';
import { modules } from './modules';
import { createAccessTokens, type AccessTokens } from './modules/auth/accessTokens';
import { createCurrentMember, type CurrentMember } from './modules/auth/currentMember';
import type { PurchaseVerifier } from './modules/billing/verifier';
import type { FileStore, Mailer } from './ports';
import { createRateLimiter, type RateLimiter } from './rateLimiter';
import type { Settings } from './settings';
import { createSigner, type Signer } from './signer';

/** What an entry point hands in. */
export interface Dependencies {
  database: Database;
  mailer: Mailer;
  files: FileStore;
  clock: Clock;
  settings: Settings;
  /** Without one, purchases are unavailable. */
  purchaseVerifier?: PurchaseVerifier;
}

/** What routes, jobs and operator commands work with. */
export interface Context extends Omit<Dependencies, 'database'>, Omit<Database, 'close'> {
  log: Pick<FastifyBaseLogger, 'info' | 'warn' | 'error'>;
  modules: Module[];
  signer: Signer;
  accessTokens: AccessTokens;
  currentMember: CurrentMember;
  limits: RateLimiter;
  jobs: JobQueue;
}

export function createContext({ database, ...dependencies }: Dependencies, log: Context['log']): Context {
  const { db, pool, transaction } = database;
  const { clock, settings } = dependencies;
  const signer = createSigner(settings.secret);
  const context: Context = {
    ...dependencies,
    db,
    pool,
    transaction,
    log,
    modules,
    signer,
    accessTokens: createAccessTokens(signer, clock),
    currentMember: createCurrentMember(pool),
    limits: createRateLimiter(db, signer, clock),
    jobs: createJobQueue(() => context),
  };
  return context;
}
