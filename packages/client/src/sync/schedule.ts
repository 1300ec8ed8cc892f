import type { Timer } from '../ports';

/** Long enough for a burst of taps to share a request. */
const SOON_MS = 300;
const IDLE_MS = 5 * 60_000;
const FIRST_RETRY_MS = 2000;

/** A plan gives way only to one that is later in this list, so steady tapping cannot put a round off. */
const REASONS = ['idle', 'retry', 'work', 'askedToWait'] as const;
type Reason = (typeof REASONS)[number];

/** Decides when the next round starts. One timer is pending at a time. */
export function createSchedule(timer: Timer, closed: AbortSignal, startRound: () => void) {
  let pending: { cancel: () => void; reason: Reason } | undefined;
  let failures = 0;

  function cancel() {
    pending?.cancel();
    pending = undefined;
  }
  closed.addEventListener('abort', cancel);

  function plan(reason: Reason, delayMs: number) {
    if (closed.aborted || (pending && REASONS.indexOf(pending.reason) >= REASONS.indexOf(reason))) return;
    cancel();
    const run = () => {
      pending = undefined;
      startRound();
    };
    pending = { cancel: timer(run, delayMs), reason };
  }

  /** Jitter keeps devices from returning all together after an outage. */
  const backoff = () => Math.min(FIRST_RETRY_MS * 2 ** failures, IDLE_MS) * (1 - Math.random() / 2);

  return {
    cancel,
    atOnce() {
      cancel();
      plan('work', 0);
    },
    soon: () => plan('work', SOON_MS),
    holdOff: (retryAfterMs: number) =>
      plan('askedToWait', Math.max(backoff(), Math.min(retryAfterMs, IDLE_MS))),
    afterSuccess() {
      failures = 0;
      plan('idle', IDLE_MS);
    },
    afterFailure() {
      plan('retry', backoff());
      failures++;
    },
  };
}
