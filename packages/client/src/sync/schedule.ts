import type { Timer } from '../ports';

/** Long enough for a burst of taps to share a request. */
const SOON_MS = 300;
const IDLE_MS = 5 * 60_000;
const FIRST_RETRY_MS = 2000;

/** Decides when the next round starts. One timer is pending at a time. */
export function createSchedule(timer: Timer, closed: AbortSignal, startRound: () => void) {
  let pending: { cancel: () => void; firm: boolean } | undefined;
  let failures = 0;

  function cancel() {
    pending?.cancel();
    pending = undefined;
  }
  closed.addEventListener('abort', cancel);

  /** A firm time is not moved by later plans, so steady tapping cannot put a round off. */
  function plan(delayMs: number, firm: boolean) {
    if (closed.aborted || pending?.firm) return;
    cancel();
    const run = () => {
      pending = undefined;
      startRound();
    };
    pending = { cancel: timer(run, delayMs), firm };
  }

  return {
    cancel,
    atOnce() {
      cancel();
      plan(0, true);
    },
    soon: () => plan(SOON_MS, true),
    afterSuccess() {
      failures = 0;
      plan(IDLE_MS, false);
    },
    /** Jitter keeps devices from returning all together after an outage. */
    afterFailure(retryAfterMs: number) {
      const backoff = Math.min(FIRST_RETRY_MS * 2 ** failures++, IDLE_MS) * (1 - Math.random() / 2);
      const askedToWait = retryAfterMs > 0;
      if (askedToWait) cancel();
      plan(Math.max(backoff, Math.min(retryAfterMs, IDLE_MS)), askedToWait);
    },
  };
}
