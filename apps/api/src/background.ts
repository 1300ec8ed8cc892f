import { setTimeout as delay } from 'node:timers/promises';
import type { Context } from './context';
import { HOUR, SECOND } from './durations';

export async function sweep(context: Context): Promise<void> {
  await context.limits.sweep();
  for (const module of context.modules) await module.sweep?.(context);
}

/** Runs jobs and sweeps. The function returned stops them, and waits for any that is under way. */
export function startBackgroundWork(context: Context): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function repeat(pause: number, work: () => Promise<void>) {
    while (await delay(pause, true, { signal }).catch(() => false)) {
      await work().catch((error: unknown) => context.log.error({ err: error }, 'background work failed'));
    }
  }
  const loops = [repeat(SECOND, () => context.jobs.runDue(signal)), repeat(HOUR, () => sweep(context))];

  return async () => {
    stopping.abort();
    await Promise.all(loops);
    await context.jobs.idle();
  };
}
