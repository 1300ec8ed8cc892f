import type { WebSocket } from '@fastify/websocket';
import { UNAUTHORIZED } from '@hair/core/accounts';
import {
  LIVE_PATH,
  liveMessageSchema,
  subscriptionSchema,
  type LiveMessage,
  type Subscription,
} from '@hair/core/community';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../../context';
import { SECOND } from '../../../durations';
import { Refusal } from '../../../http';
import { authenticate } from '../../auth/authenticate';
import { readThread } from '../thread';
import { createHub, type Follower, type Hub } from './hub';

const TIME_TO_SUBSCRIBE = 10 * SECOND;
/** A reader this far behind is let go, and catches up when it reconnects. */
const MAX_UNSENT_BYTES = 4_000_000;
/** For one member in one process. Sockets take turns, so hers could otherwise hold up everyone's replies. */
const MAX_SOCKETS = 20;
const TRY_AGAIN_LATER = 1013;

const badSubscription = () => new Refusal(400, 'invalid', 'Subscribe to a post first.');
const tokenExpired = () => new Refusal(401, UNAUTHORIZED.tokenExpired, 'Sign in to continue.');

/** A refusal closes the socket with 4000 plus its HTTP status, and its code as the reason. */
const refuse = (socket: WebSocket, { status, problem }: Refusal) => socket.close(4000 + status, problem.code);

function readSubscription(message: Buffer): Subscription | undefined {
  try {
    return subscriptionSchema.parse(JSON.parse(message.toString()));
  } catch {
    return undefined;
  }
}

function follow(context: Context, hub: Hub, socket: WebSocket, { postId, token, cursor }: Subscription) {
  const claims = context.accessTokens.read(token);
  if (!claims) {
    refuse(socket, tokenExpired());
    return;
  }

  if (hub.count(claims.userId) >= MAX_SOCKETS) {
    refuse(socket, new Refusal(429, 'rate_limited', 'That’s a lot of open posts.'));
    return;
  }

  function send(message: LiveMessage) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(liveMessageSchema.parse(message)));
  }

  let sent = cursor;
  const follower: Follower = {
    ids: [postId, claims.userId, claims.signInId],
    async catchUp() {
      // As for a request, her sign-in, her role and the visibility rule are read each time.
      const update = await readThread(context, await authenticate(context, token), postId, sent);
      sent = update.cursor;
      send({ type: 'update', ...update });
      if (update.more) await follower.catchUp();
    },
    heartbeat: () => send({ type: 'heartbeat' }),
    end(error) {
      if (error instanceof Refusal) {
        refuse(socket, error);
      } else {
        context.log.warn({ err: error }, 'live replies failed');
        socket.close(TRY_AGAIN_LATER);
      }
    },
  };

  const expiry = setTimeout(() => refuse(socket, tokenExpired()), claims.expiresAt - context.clock.now());
  socket.once('close', () => {
    clearTimeout(expiry);
    hub.remove(follower);
  });
  hub.add(follower);
}

export function attachSocket(app: FastifyInstance, context: Context): void {
  const hub = createHub(context);
  app.addHook('onClose', () => hub.close());

  app.get(LIVE_PATH, { websocket: true }, (socket) => {
    const patience = setTimeout(() => refuse(socket, badSubscription()), TIME_TO_SUBSCRIBE);
    socket.once('close', () => clearTimeout(patience));
    socket.once('message', (message: Buffer) => {
      clearTimeout(patience);
      const subscription = readSubscription(message);
      if (subscription) follow(context, hub, socket, subscription);
      else refuse(socket, badSubscription());
    });
  });
}
