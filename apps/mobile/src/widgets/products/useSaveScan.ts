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

/** Keeps a bottle among her recent scans, and resolves to the id that opens its result. */
export function useSaveScan() {
  const { records } = useAccount();
  const clock = useClock();

  return async (known: Partial<Bottle>, source: Scan['source']): Promise<string> => {
    const bottle = bottleOf(known);
    const createdAt = clock.now();
    const earlier = latestScans(records.observe('scan').get());

    const repeat = findRepeat(bottle, earlier);
    if (repeat) {
      await records.update('scan', repeat.id, { ...changesOnRepeat(repeat, bottle), createdAt });
      return repeat.id;
    }
    const [id] = await Promise.all([
      records.create('scan', { ...bottle, source, createdAt }),
      ...earlier.slice(MAX_RECENT_SCANS - 1).map((scan) => records.remove('scan', scan.id)),
    ]);
    return id;
  };
}
