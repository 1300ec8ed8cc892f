import { diaryOf, patternSteps, shelfClues, type Diary, type Shelf } from '@hair/core/insights';
import { useLabels, type Labels } from './labels';
import { useRecords } from './records';
import { sliced, useSliced } from './slices';

/** Keeps the last result for each first key, and only for as long as that key lives: signing out leaves none. */
function remembered<Value>() {
  const kept = new WeakMap<object, { second: object; value: Value }>();
  return (first: object, second: object, compute: () => Value): Value => {
    const last = kept.get(first);
    const value = last?.second === second ? last.value : compute();
    kept.set(first, { second, value });
    return value;
  };
}

const diaries = remembered<Diary>();

/** Her rated washes. It needs no label, so it never waits for the reader. */
export function useDiary(): Diary {
  const washes = useRecords('wash');
  const shelf = useRecords('product');
  return diaries(washes, shelf, () => diaryOf(washes, shelf));
}

function* study(diary: Diary, shelf: Shelf, { label, reader }: Labels) {
  for (const product of shelf) yield label(product);
  const patterns = yield* patternSteps(diary, label);
  yield;
  return { patterns, clues: shelfClues(shelf, label, reader.share) };
}

const startStudy = (...input: Parameters<typeof study>) => sliced(study(...input));
const studies = remembered<ReturnType<typeof startStudy>>();

/** What her labels and results show together, or undefined while that is being worked out. */
export function useFindings() {
  const diary = useDiary();
  const shelf = useRecords('product');
  const labels = useLabels();
  // Kept by reader, since her profile changes no finding: adding a dislike leaves the screen in place.
  return useSliced(labels && studies(diary, labels.reader, () => startStudy(diary, shelf, labels)));
}
