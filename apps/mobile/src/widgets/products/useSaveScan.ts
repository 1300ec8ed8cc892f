import { newId } from '@hair/client';
import {
  bottleOf,
  changesOnRepeat,
  findRepeat,
  latestScans,
  MAX_RECENT_SCANS,
  type Bottle,
  type Scan,
} from '@hair/core/shelf';
import { useAccount } from '../../services/account';
import { useClock } from '../../services/time';

/**
 * Keeps a bottle among her recent scans, and resolves to the id that opens its result.
 * `onReady` is told as soon as that result can be shown, which is before it is stored.
 */
export function useSaveScan() {
  const { records } = useAccount();
  const clock = useClock();

  return async (
    known: Partial<Bottle>,
    source: Scan['source'],
    onReady?: (id: string) => void,
  ): Promise<string> => {
    const bottle = bottleOf(known);
    const createdAt = clock.now();
    const earlier = latestScans(records.observe('scan').get());

    const repeat = findRepeat(bottle, earlier);
    const id = repeat?.id ?? newId();
    const stored = repeat
      ? records.update('scan', id, { ...changesOnRepeat(repeat, bottle), createdAt })
      : Promise.all([
          records.put('scan', id, { ...bottle, source, createdAt }),
          ...earlier.slice(MAX_RECENT_SCANS - 1).map((scan) => records.remove('scan', scan.id)),
        ]);
    if (records.get('scan', id)) onReady?.(id);
    await stored;
    return id;
  };
}
