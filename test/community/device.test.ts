import { randomUUID } from 'node:crypto';
import { createPostDraft, createThread } from '@hair/client/community';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { startTestApi } from '../support/api';
import { networks, signedInDevice } from '../support/device';
import { bodies, join, picture } from './helpers';

const api = await startTestApi();
afterAll(api.close);

const eventually = (read) => expect.poll(read, { timeout: 10_000, interval: 10 });

describe('a thread', () => {
  /** Its one timer runs only when the test says so. */
  async function following({ socketUrl = (url) => url } = {}) {
    const [author, reader] = [await join(api), await join(api)];
    const post = await author.post();
    const device = await signedInDevice(api, reader);
    const scene = { author, post, device, heard: 0, closed: 0, timer: undefined, socket: undefined };
    const ports = {
      onWake: () => () => undefined,
      timer(run, delayMs) {
        scene.timer = { run, delayMs };
        return () => (scene.timer = undefined);
      },
      openSocket: (url) =>
        (scene.socket = new WebSocket(socketUrl(url))
          .on('error', () => undefined)
          .on('message', () => scene.heard++)
          .on('close', () => scene.closed++)),
    };
    const thread = createThread(device.account, ports, post.id);
    onTestFinished(thread.follow());
    await eventually(() => scene.heard + scene.closed).toBe(1);
    return Object.assign(scene, { thread, shown: () => bodies(thread.get().thread) });
  }

  test('loses and doubles nothing across a reconnect with an expired token', async () => {
    const scene = await following();
    const { author, post, shown } = scene;
    await author.reply(post, 'One');
    const withdrawn = await author.reply(post, 'Oops');
    await eventually(shown).toEqual(['One', 'Oops']);

    scene.socket.terminate();
    await author.reply(post, 'Two');
    await author.remove(withdrawn);
    api.clock.advance(16 * 60_000);
    expect(scene.timer.delayMs).toBeLessThan(2000);
    scene.timer.run();
    await author.reply(post, 'Three');
    await eventually(shown).toEqual(['One', 'Two', 'Three']);

    await Promise.all([author.reply(post, 'Four'), scene.thread.refresh()]);
    await eventually(shown).toEqual(['One', 'Two', 'Three', 'Four']);
  });

  test('polls every 30 seconds while the socket is down, and through a spell offline', async () => {
    const scene = await following({ socketUrl: (url) => `${url}-missing` });
    const { author, post, device, thread, shown } = scene;
    await author.reply(post, 'One');
    expect([shown(), scene.timer.delayMs]).toEqual([[], 30_000]);

    device.network = networks.offline;
    scene.timer.run();
    await eventually(() => thread.get().error).toBeDefined();
    device.network = networks.online;
    scene.timer.run();
    await eventually(() => scene.closed).toBe(2);
    expect([shown(), scene.timer.delayMs, thread.get().error]).toEqual([['One'], 30_000, undefined]);
  });

  test('a slow poll does not bring back a reply that the socket has removed', async () => {
    const { author, post, device, thread, shown, socket } = await following();
    socket.pause();
    const reply = await author.reply(post, 'Oops');
    const held = device.holdReply('?cursor=0');
    const polling = thread.refresh();
    await held.answered;
    socket.resume();
    await author.remove(reply);
    await author.reply(post, 'Better');
    await eventually(shown).toEqual(['Better']);
    held.release();
    await polling;
    expect(shown()).toEqual(['Better']);
  });

  test('reads a long thread whole, and drops it when the post goes', async () => {
    const scene = await following();
    await api.context.pool.query(
      `insert into replies (id, post_id, body, created_at, unread)
        select gen_random_uuid(), $1, n, now(), false from generate_series(1, 1999) n`,
      [scene.post.id],
    );
    await scene.author.reply(scene.post, '2000');
    await eventually(scene.shown).toHaveLength(2000);
    expect(scene.shown()).toEqual(Array.from({ length: 2000 }, (_, index) => String(index + 1)));
    await expect(scene.author.reply(scene.post)).rejects.toMatchObject({ code: 'thread_full' });

    await scene.author.remove(scene.post);
    await eventually(() => scene.closed).toBe(1);
    scene.timer.run();
    await eventually(scene.thread.get).toMatchObject({ thread: undefined, error: { status: 404 } });
  });
});

describe('a draft', () => {
  async function drafting() {
    const nia = await join(api);
    const device = await signedInDevice(api, nia);
    let kept = [];
    const photos = { hold: async (_, list) => void (kept = list), held: async () => kept };
    const draft = () => createPostDraft(device.account, photos);
    const bytes = await picture();
    const values = {
      topic: 'length_check',
      title: 'One year',
      body: 'So proud',
      photos: [1, 2].map(() => ({ id: randomUUID(), bytes })),
    };
    await draft().keepPhotos(values.photos);
    await draft().keepText(values);
    return { nia, device, draft, values, post: { ...values, curlPattern: '4C' } };
  }

  const losingTheLastReply = (send, { url }) =>
    url.includes('/images/') ? send() : networks.losingReplies(send);

  test('outlasts a lost reply and a restart, and is posted once', async () => {
    const { nia, device, draft, values, post } = await drafting();
    device.network = losingTheLastReply;
    await expect(draft().publish(post)).rejects.toThrow('We couldn’t connect');
    device.network = networks.online;
    await device.restart();

    expect(await draft().open()).toEqual({ values, published: true });
    await draft().publish(post);
    expect(await nia.myPosts()).toMatchObject([{ title: 'One year', images: { length: 2 }, editedAt: null }]);
    expect(draft().exists.get()).toBe(false);
  });

  test('resumes with the photo that failed', async () => {
    const { device, draft, post } = await drafting();
    const { publish } = draft();
    device.network = (send, { url }) => (url.includes(post.photos[1].id) ? networks.offline() : send());
    await expect(publish(post)).rejects.toThrow('We couldn’t connect');
    device.network = networks.online;
    await publish(post);
    expect(device.requests.filter((path) => path.includes(post.photos[0].id))).toHaveLength(1);
  });

  test('can still be posted after its first copy was deleted elsewhere', async () => {
    const { nia, device, draft, post } = await drafting();
    device.network = losingTheLastReply;
    await expect(draft().publish(post)).rejects.toThrow('We couldn’t connect');
    device.network = networks.online;
    await nia.remove({ kind: 'posts', id: (await nia.myPosts())[0].id });

    await expect(draft().publish(post)).rejects.toThrow('then deleted it');
    await draft().publish(post);
    expect(await nia.myPosts()).toHaveLength(1);
  });
});
