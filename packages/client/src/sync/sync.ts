import type { AccountScope } from '../account/scope';
import { ReadableError, RefusedError } from '../errors';
import { createObservable, type Observable } from '../observable';
import type { ClientPorts } from '../ports';
import { coalesce } from '../queue';
import type { Rows } from '../records/rows';
import { sameJson } from '../sameJson';
import type { Api, Sync, SyncJob, SyncStatus } from '../types';
import { exchange, nextPush } from './exchange';
import { createSchedule } from './schedule';

const UNEXPECTED = 'Something went wrong while syncing. We’ll try again shortly.';

type Activity = Pick<SyncStatus, 'progress' | 'problem'> & { rounds: number };

function onChange<T>(source: Observable<T>, listener: (now: T, before: T) => void) {
  let last = source.get();
  source.subscribe(() => {
    const before = last;
    last = source.get();
    listener(last, before);
  });
}

export function createSync(
  { id, state, closed }: AccountScope,
  { clock, timer, tabs, onWake }: ClientPorts,
  rows: Rows,
  api: Api,
): Sync {
  const jobs: SyncJob[] = [];
  const schedule = createSchedule(timer, closed, () => void runRound());
  let activity: Activity = { rounds: 0, progress: null, problem: null };
  // The cause of a refusal can pass: she makes room, or the server is updated.
  let offerRefused = true;

  function describe(): SyncStatus {
    const { needsPassword, pulled, lastSyncedAt } = state.get();
    const { dirty, refused } = rows.outbox.get();
    const { rounds, progress } = activity;
    const problem = needsPassword ? null : activity.problem;
    const working = rounds > 0 ? 'syncing' : 'idle';
    return {
      phase: needsPassword ? 'needs_password' : problem === null ? working : 'unreachable',
      waiting: jobs.reduce((sum, job) => sum + (job.waiting?.get() ?? 0), dirty.length),
      refused: refused.map(({ kind, id, refusal = '' }) => ({ kind, id, reason: refusal })),
      pulled,
      progress,
      lastSyncedAt,
      problem,
    };
  }

  const status = createObservable(describe());

  function report(change?: Partial<Activity>) {
    activity = { ...activity, ...change };
    const next = describe();
    if (!sameJson(next, status.get())) status.set(next);
  }

  async function syncRecords() {
    let again = offerRefused ? rows.outbox.get().refused : [];
    offerRefused = false;
    let done = 0;
    for (let more = true; more;) {
      const before = state.get();
      const changes = nextPush([...again, ...rows.outbox.get().dirty]);
      again = again.slice(changes.length);
      const { records, remaining } = await exchange({ api, rows, clock }, before, changes);
      done += records.length;
      report({ problem: null, progress: remaining > 0 ? { done, total: done + remaining } : null });
      const unsent = again.length + rows.outbox.get().dirty.length;
      more = remaining > 0 || unsent > 0 || state.get().signInId !== before.signInId;
    }
  }

  /** A job that fails holds up no other. */
  async function runJobs() {
    const failures: unknown[] = [];
    for (const job of jobs) {
      if (!closed.aborted) await job.run().catch((error: unknown) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  }

  // Each takes its own turns, so what she saves during a long upload does not wait for it.
  const lane = (name: string, work: () => Promise<void>) =>
    coalesce(() => (tabs ? tabs.lock(`${name}/${id}`, work) : work()));
  const recordsTurn = lane('records', syncRecords);
  const jobsTurn = lane('jobs', runJobs);

  async function runRound(): Promise<SyncStatus> {
    if (closed.aborted) return status.get();
    schedule.cancel();
    report({ rounds: activity.rounds + 1 });
    try {
      await recordsTurn().catch((error: unknown) => {
        if (error instanceof RefusedError && error.retryAfterMs > 0) schedule.holdOff(error.retryAfterMs);
        throw error;
      });
      await jobsTurn();
      schedule.afterSuccess();
      report({ rounds: activity.rounds - 1 });
    } catch (error) {
      schedule.afterFailure();
      report({ rounds: activity.rounds - 1, progress: null, problem: explain(error) });
    }
    return status.get();
  }

  function explain(error: unknown): string {
    if (error instanceof ReadableError) return error.message;
    if (!closed.aborted) console.error(error);
    return UNEXPECTED;
  }

  function onWaiting(now: number, before: number) {
    report();
    if (now > 0 && now >= before && !state.get().needsPassword) schedule.soon();
  }

  onChange(rows.outbox, (now, before) => onWaiting(now.dirty.length, before.dirty.length));
  onChange(state, (now, before) => {
    const signedInAgain = now.signInId !== before.signInId;
    report(signedInAgain ? { problem: null } : {});
    if (signedInAgain) schedule.atOnce();
  });
  closed.addEventListener(
    'abort',
    onWake(() => schedule.atOnce()),
  );
  schedule.atOnce();

  return {
    status,
    now() {
      offerRefused = true;
      return runRound();
    },
    addJob(job) {
      jobs.push(job);
      if (job.waiting) onChange(job.waiting, onWaiting);
      report();
      schedule.soon();
    },
  };
}
