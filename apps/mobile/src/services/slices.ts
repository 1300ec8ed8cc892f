import { takeTurn, type Steps } from '@hair/core/slices';
import { startTransition, useEffect, useState } from 'react';

/** Work that pauses at each `yield`, and is done once however many screens ask for it. */
export interface Sliced<T> {
  outcome?: { value: T } | { error: unknown };
  /** Does one slice of it. */
  advance(): void;
}

export function sliced<T>(steps: Steps<T>): Sliced<T> {
  const work: Sliced<T> = {
    advance() {
      if (work.outcome) return;
      try {
        const step = takeTurn(steps, () => performance.now());
        if (step.done) work.outcome = { value: step.value };
      } catch (error) {
        work.outcome = { error };
      }
    },
  };
  return work;
}

/** New work follows a change, and saving that change comes first. */
const REDO_AFTER_MS = 300;

/**
 * The work's result, or undefined until it is first done. None of it runs before the screen is drawn.
 * After a change the last result stays until the next is ready, so she keeps her place.
 */
export function useSliced<T>(work: Sliced<T> | undefined): T | undefined {
  const [outcome, setOutcome] = useState(work?.outcome);
  if (work?.outcome && work.outcome !== outcome) setOutcome(work.outcome);

  useEffect(() => {
    if (!work || (outcome && outcome === work.outcome)) return;
    let timer = setTimeout(
      function turn() {
        work.advance();
        if (work.outcome) startTransition(() => setOutcome(work.outcome));
        else timer = setTimeout(turn, 0);
      },
      outcome ? REDO_AFTER_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [work, outcome]);

  if (outcome && 'error' in outcome) throw outcome.error;
  return outcome?.value;
}
