import { HEARTBEAT_MS } from '@hair/core/community';
import type { Context } from '../../../context';
import { createChangeListener } from './changes';

export interface Follower {
  /** The post, member and sign-in whose changes concern it. */
  ids: string[];
  /** Sends whatever it has not yet sent. */
  catchUp: () => Promise<void>;
  heartbeat: () => void;
  end: (error: unknown) => void;
}

export type Hub = ReturnType<typeof createHub>;

/**
 * Wakes this process's sockets. A notification only says "look again", so one that is missed or
 * repeated loses and doubles nothing. Followers take turns, which leaves the pool to requests.
 */
export function createHub(context: Context) {
  const followers = new Set<Follower>();
  const due = new Set<Follower>();
  let working: Promise<void> | undefined;

  const following = (id: string) => [...followers].filter(({ ids }) => ids.includes(id));

  const changes = createChangeListener(context, {
    onChange: (id) => wake(following(id)),
    onLoss: () => wake(followers),
  });

  async function work() {
    // A Set's iterator also reaches what is added along the way.
    for (const follower of due) {
      due.delete(follower);
      try {
        await changes.listen();
        await follower.catchUp();
      } catch (error) {
        remove(follower);
        follower.end(error);
      }
    }
    working = undefined;
  }

  function wake(woken: Iterable<Follower>) {
    for (const follower of woken) due.add(follower);
    if (due.size > 0) working ??= work();
  }

  function remove(follower: Follower) {
    followers.delete(follower);
    due.delete(follower);
  }

  const pulse = setInterval(() => {
    changes.check();
    for (const follower of followers) follower.heartbeat();
  }, HEARTBEAT_MS).unref();

  return {
    count: (id: string) => following(id).length,
    add(follower: Follower) {
      followers.add(follower);
      wake([follower]);
    },
    remove,
    async close() {
      clearInterval(pulse);
      followers.forEach(remove);
      await working;
      await changes.close();
    },
  };
}
