import { randomUUID } from 'node:crypto';
import type { Context } from './context';
import type { Db, Tables } from './database';
import { MINUTE, SECOND } from './durations';

/** Work that must happen even if the process stops. It may run more than once. List it in its module. */
export interface Job<Payload> {
  name: string;
  run: (context: Context, payload: Payload) => Promise<void>;
}

/** A job is tried until it succeeds and then leaves no row, so nothing of a deleted member lingers. */
export interface JobQueue {
  /** Given a transaction, the job exists only if that commits. Some process starts it within seconds. */
  enqueue<Payload extends object>(db: Db, job: Job<Payload>, payload: Payload): Promise<string>;
  /** Tries a committed job at once. Never rejects: a failure is logged, and tried again later. */
  runNow(id: string): Promise<void>;
  /** Runs the jobs that are due, one by one, until there are none or `signal` aborts. */
  runDue(signal?: AbortSignal): Promise<void>;
  /** Resolves when this process is running no job. */
  idle(): Promise<void>;
}

/** How long a process has a job to itself. If it dies, another takes over after this. */
const LEASE = 2 * MINUTE;

const backoff = (attempts: number) => Math.min(2 ** attempts * SECOND, 5 * MINUTE);

function claim({ db, clock }: Context, id?: string): Promise<Tables['jobs'] | undefined> {
  const now = clock.now();
  const due = db
    .selectFrom('jobs')
    .select('id')
    .where('runAt', '<=', new Date(now))
    .orderBy('runAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('jobs')
    .set((eb) => ({ runAt: new Date(now + LEASE), attempts: eb('attempts', '+', 1) }))
    .where('id', '=', id ? due.where('id', '=', id) : due)
    .returningAll()
    .executeTakeFirst();
}

async function perform(context: Context, { id, name, payload, attempts }: Tables['jobs']): Promise<void> {
  const { db, clock, log, modules } = context;
  try {
    const job = modules.flatMap(({ jobs = [] }) => jobs).find((each) => each.name === name);
    if (!job) throw new Error('No module lists this job.');
    // `enqueue` checked the payload's type against this job.
    await job.run(context, payload as never);
    await db.deleteFrom('jobs').where('id', '=', id).execute();
  } catch (error) {
    log.error({ err: error, job: name, attempts }, 'job failed and will be tried again');
    const runAt = new Date(clock.now() + backoff(attempts));
    await db.updateTable('jobs').set({ runAt }).where('id', '=', id).execute();
  }
}

/** Resolves to whether there was a job to run. */
async function claimAndPerform(context: Context, id?: string): Promise<boolean> {
  try {
    const job = await claim(context, id);
    if (job) await perform(context, job);
    return job !== undefined;
  } catch (error) {
    context.log.warn({ err: error }, 'job queue is out of reach');
    return false;
  }
}

export function createJobQueue(context: () => Context): JobQueue {
  const running = new Set<Promise<boolean>>();

  function runOne(id?: string): Promise<boolean> {
    const run = claimAndPerform(context(), id).finally(() => running.delete(run));
    running.add(run);
    return run;
  }

  return {
    async enqueue(db, { name }, payload) {
      const id = randomUUID();
      const runAt = new Date(context().clock.now());
      await db
        .insertInto('jobs')
        .values({ id, name, payload: JSON.stringify(payload), attempts: 0, runAt })
        .execute();
      return id;
    },
    async runNow(id) {
      await runOne(id);
    },
    async runDue(signal) {
      let found = true;
      while (found && !signal?.aborted) found = await runOne();
    },
    async idle() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
