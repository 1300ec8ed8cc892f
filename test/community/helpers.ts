import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { communityRoutes, LIVE_PATH, moderationRoutes, subscribeMessage } from '@hair/core/community';
import sharp from 'sharp';
import WebSocket from 'ws';

export const picture = (background = '#a3431f', width = 60, height = 80) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Gives a signed-in member the community's calls. A post or reply is passed around as its `{ kind, id }`. */
export function inCommunity(member) {
  const { call, send } = member;

  async function upload(id, bytes?) {
    const imageId = randomUUID();
    const response = await send(communityRoutes.uploadImage, {
      params: { id, imageId },
      body: bytes ?? (await picture()),
      headers: { 'content-type': 'image/jpeg' },
    });
    if (!response.ok) throw Object.assign(new Error('Upload refused'), { status: response.status });
    return imageId;
  }

  return {
    ...member,
    upload,
    async post({ id = randomUUID(), pictures = [], ...fields } = {}) {
      const imageIds = await Promise.all(pictures.map((bytes) => upload(id, bytes)));
      const usual = { topic: 'question', title: 'Dry ends', body: 'What helps?', curlPattern: '4C' };
      await call(communityRoutes.savePost, { params: { id }, body: { ...usual, imageIds, ...fields } });
      return { kind: 'posts', id };
    },
    async reply(post, body = 'Try a leave-in.', id = randomUUID()) {
      await call(communityRoutes.saveReply, {
        params: { id },
        body: { postId: post.id, body, curlPattern: '4A' },
      });
      return { kind: 'replies', id };
    },
    feed: async (query = {}) => (await call(communityRoutes.feed, { query })).items,
    myPosts: async () => (await call(communityRoutes.myPosts)).items,
    thread: ({ id }, cursor?) => call(communityRoutes.thread, { params: { id }, query: { cursor } }),
    remove: (params) => call(communityRoutes.remove, { params }),
    block: (params) => call(communityRoutes.block, { params }),
    report: (params, reason = 'spam', note?) =>
      call(communityRoutes.report, { params, body: { reason, note } }),
    decide: (params, decision, editedAt?) =>
      call(moderationRoutes.decide, { params, body: { decision, editedAt } }),
    /** Its entry in the queue, or in another list of cases. */
    async caseOf({ id }, route = moderationRoutes.queue) {
      for (let cursor = 0; cursor !== null;) {
        const { items, next } = await call(route, { query: { cursor } });
        const found = items.find((item) => item.id === id);
        if (found) return found;
        cursor = next;
      }
    },
  };
}

/** A member who has accepted the rules. */
export async function join(api, wanted = {}) {
  const member = inCommunity(await api.signUp(wanted));
  await member.call(communityRoutes.acceptRules);
  return member;
}

/** Reports from this many new members, all at the same moment. */
export async function reportBy(api, howMany, target) {
  const reporters = await Promise.all(Array.from({ length: howMany }, () => api.signUp().then(inCommunity)));
  await Promise.all(reporters.map((reporter) => reporter.report(target)));
  return reporters;
}

export async function openSocket(server, firstMessage) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api${LIVE_PATH}`);
  const messages = on(socket, 'message');
  const closed = once(socket, 'close').then(([code, reason]) => `${code} ${reason}`.trim());
  await once(socket, 'open');
  socket.send(firstMessage);

  /** The next update that passes the test, or undefined if the socket closes first. */
  async function next(wanted = (_update) => true) {
    const event = await Promise.race([messages.next(), closed.then(() => undefined)]);
    const message = event && JSON.parse(event.value[0]);
    return !message || (message.type === 'update' && wanted(message)) ? message : next(wanted);
  }
  return { next, closed, close: () => socket.close() };
}

export const subscribe = (server, member, post, cursor = 0) =>
  openSocket(server, subscribeMessage(post.id, member.freshToken(), cursor));

export const bodies = ({ replies }) => replies.map(({ body }) => body);
