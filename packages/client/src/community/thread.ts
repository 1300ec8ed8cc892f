import {
  communityRoutes,
  LIVE_PATH,
  liveMessageSchema,
  subscribeMessage,
  type ThreadUpdate,
} from '@hair/core/community';
import { isRefusal } from '../errors';
import { createObservable, type Unsubscribe } from '../observable';
import type { ClientPorts } from '../ports';
import { coalesce } from '../queue';
import type { Account } from '../types';

const POLL_MS = 30_000;
/** Readers come back over this long, so that a restarted server does not meet them all at once. */
const RECONNECT_SPREAD_MS = 1500;

/** A post with its replies, oldest first. */
export type Thread = Pick<ThreadUpdate, 'post' | 'replies' | 'cursor'>;

interface ThreadPorts extends Pick<ClientPorts, 'timer' | 'onWake'> {
  openSocket: (url: string) => WebSocket;
}

/** A poll and the socket may overlap or overtake each other. Whichever reaches further has it all. */
function merge(thread: Thread | undefined, { post, replies, gone, cursor }: ThreadUpdate): Thread {
  if (thread && cursor < thread.cursor) return thread;
  const byPosition = new Map(
    [...(thread?.replies ?? []), ...replies].map((reply) => [reply.position, reply]),
  );
  for (const position of gone) byPosition.delete(position);
  return { post, cursor, replies: [...byPosition.values()].sort((a, b) => a.position - b.position) };
}

export function createThread(account: Account, { timer, onWake, openSocket }: ThreadPorts, id: string) {
  const { api } = account;
  /** With both set, the thread is as it was last read. */
  const state = createObservable<{ thread?: Thread; error?: unknown }>({});
  const cursor = () => state.get().thread?.cursor ?? 0;
  const apply = (update: ThreadUpdate) => state.set({ thread: merge(state.get().thread, update) });

  const refresh = coalesce(async () => {
    try {
      for (let more = true; more;) {
        const update = await api.call(communityRoutes.thread, {
          params: { id },
          query: { cursor: cursor() },
        });
        apply(update);
        more = update.more;
      }
    } catch (error) {
      state.set({ error, thread: isRefusal(error, 'not_found') ? undefined : state.get().thread });
    }
  });

  /** Polls whenever the socket has been silent for 30 seconds, which its heartbeat prevents while it works. */
  function follow(): Unsubscribe {
    let socket: WebSocket | undefined;
    let cancelPoll: (() => void) | undefined;
    let stopped = false;

    function pollIn(delayMs: number) {
      cancelPoll?.();
      cancelPoll = timer(poll, delayMs);
    }

    function hangUp() {
      const old = socket;
      socket = undefined;
      old?.close();
    }

    function connect(token: string) {
      hangUp();
      if (stopped) return;
      const opened = (socket = openSocket(api.baseUrl.replace(/^http/, 'ws') + LIVE_PATH));
      let worked = false;
      opened.onopen = () => {
        if (socket === opened) opened.send(subscribeMessage(id, token, cursor()));
      };
      opened.onmessage = ({ data }) => {
        if (socket !== opened) return;
        const message = liveMessageSchema.parse(JSON.parse(data as string));
        worked = true;
        pollIn(POLL_MS);
        if (message.type === 'update') apply(message);
      };
      opened.onclose = () => {
        // The poll finds out why: it renews an expired token, or learns that the post has gone.
        if (socket === opened && worked) pollIn(Math.random() * RECONNECT_SPREAD_MS);
      };
    }

    function poll() {
      pollIn(POLL_MS);
      refresh()
        .then(async () => {
          if (state.get().error === undefined) connect(await account.accessToken());
        })
        // With no socket, the next poll comes all the same.
        .catch(() => undefined);
    }

    const stopWaking = onWake(poll);
    poll();
    return () => {
      stopped = true;
      stopWaking();
      cancelPoll?.();
      hangUp();
    };
  }

  return { get: state.get, subscribe: state.subscribe, refresh, follow };
}
