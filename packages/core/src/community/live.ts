import * as z from 'zod';
import { communityIdSchema, cursorSchema, threadUpdateSchema } from './schema';

/** The WebSocket's path, below `API_PREFIX`. */
export const LIVE_PATH = '/community/live';

/** The server speaks at least this often, so a longer silence means that the socket is dead. */
export const HEARTBEAT_MS = 20_000;

const CHANNEL_PREFIX = 'post:';

/** The one message that the app sends. */
export const subscribeMessage = (postId: string, token: string, cursor: number): string =>
  JSON.stringify({ type: 'subscribe', channel: CHANNEL_PREFIX + postId, token, cursor });

export const subscriptionSchema = z
  .object({
    type: z.literal('subscribe'),
    channel: z
      .string()
      .startsWith(CHANNEL_PREFIX)
      .transform((channel) => channel.slice(CHANNEL_PREFIX.length))
      .pipe(communityIdSchema),
    token: z.string(),
    cursor: cursorSchema.default(0),
  })
  .transform(({ channel: postId, token, cursor }) => ({ postId, token, cursor }));
export type Subscription = z.infer<typeof subscriptionSchema>;

export const liveMessageSchema = z.discriminatedUnion('type', [
  threadUpdateSchema.extend({ type: z.literal('update') }),
  z.object({ type: z.literal('heartbeat') }),
]);
export type LiveMessage = z.infer<typeof liveMessageSchema>;
