/** Long work that yields wherever its caller may pause. */
export type Steps<T> = Generator<unknown, T>;

/** How long it runs between pauses: half a frame, which leaves the other half for her taps and scrolling. */
const TURN_MS = 8;

/** Few enough for a slow phone to get through in one turn. */
const SLICE = 100;

export function* inSlices<T>(items: readonly T[], work: (item: T) => void): Steps<void> {
  for (let from = 0; from < items.length; from += SLICE) {
    yield;
    items.slice(from, from + SLICE).forEach(work);
  }
}

/** Runs it until its next pause is due. `now` gives milliseconds. */
export function takeTurn<T>(steps: Steps<T>, now: () => number): IteratorResult<unknown, T> {
  const until = now() + TURN_MS;
  let step = steps.next();
  while (!step.done && now() < until) step = steps.next();
  return step;
}

export function atOnce<T>(steps: Steps<T>): T {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
