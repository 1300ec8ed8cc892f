import { RefusedError } from '../errors';
import type { Account } from '../types';

/**
 * A queue that survives a restart and is worked through, in order, on each sync. The function returned
 * adds to it. `run` must be repeatable, because a reply can be lost.
 */
export function createErrands<Errand extends { id: string }>(
  account: Account,
  name: string,
  run: (errand: Errand) => Promise<unknown>,
): (errand: Errand) => Promise<void> {
  const queue = account.value<Errand[]>(name);
  const all = () => queue.get() ?? [];
  const without = ({ id }: Errand) => all().filter((other) => other.id !== id);

  account.sync.addJob({
    waiting: { get: () => all().length, subscribe: queue.subscribe },
    async run() {
      for (const errand of all()) {
        try {
          await run(errand);
        } catch (error) {
          if (!(error instanceof RefusedError)) throw error;
          // Past a daily limit the rest simply wait: nothing is wrong with her sync.
          if (error.status === 429) return;
          const neverAcceptable = error.status === 400;
          if (!neverAcceptable) throw error;
        }
        await queue.set(without(errand));
      }
    },
  });

  return (errand) => queue.set([...without(errand), errand]);
}
