import { searchable } from '@hair/core/text';
import { latestWash } from '@hair/core/wash';
import { useRecords } from '../../services/records';

/** Her routines by name, and the one to offer first: the last that she followed. */
export function useRoutines() {
  const routines = [...useRecords('routine')].sort((a, b) =>
    searchable(a.name) < searchable(b.name) ? -1 : 1,
  );
  const last = latestWash(useRecords('wash'));
  return { routines, usual: routines.find(({ id }) => id === last?.routineId) ?? routines[0] };
}
