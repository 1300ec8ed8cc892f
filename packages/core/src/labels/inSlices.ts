/** About what a slow phone gets through in half a frame. */
const SLICE = 500;

/** Works through the items, and yields wherever its caller may pause. */
export function* inSlices<T>(items: readonly T[], work: (item: T) => void): Generator<void> {
  for (let from = 0; from < items.length; from += SLICE) {
    yield;
    items.slice(from, from + SLICE).forEach(work);
  }
}
