import { startTransition, useState } from 'react';

/** More than any real label has, and few enough to draw at once. */
const PAGE = 100;

/** The start of a list that sits inside a scrolling screen, and the way to more of it. */
export function useFirstFew<T>(all: readonly T[], few: number) {
  const [limit, setLimit] = useState(few);
  // A row that says "more" would take the room of the one item that it hides.
  const shown = all.length <= limit + 1 ? all : all.slice(0, limit);
  return {
    shown,
    hidden: all.slice(shown.length),
    /** One more tap shows all that are hidden. */
    lastPage: all.length <= limit + PAGE + 1,
    showMore: () => startTransition(() => setLimit(limit + PAGE)),
  };
}
