import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { systemTimer } from '@hair/client';
import { createPhotos } from '@hair/client/photos';
import { systemClock } from '@hair/core/calendar';
import { memoryFiles } from '../../photos/memoryFiles';
import { plain } from '../../photos/pictures';
import { signedInDevice } from '../../support/device';
import { shelve, style } from '../../sync/helpers';

const PAUSE_MS = 200;
const jpeg = await plain();

/**
 * A real client that syncs by its own timers, `haste` times as fast, and spreads its requests over `origins`.
 * It keeps count of what the servers told it.
 */
export async function startWriter(member, origins: string[], haste = 20) {
  const acknowledged = { records: [], photos: [] };
  const refusals = new Set<string>();
  const problems = new Set<string>();
  let sent = 0;

  async function balanced(url, init) {
    const { pathname, search } = new URL(url);
    const response = await fetch(origins[sent++ % origins.length] + pathname + search, init);
    const bytes = await response.arrayBuffer();
    const json = () => JSON.parse(Buffer.from(bytes).toString());
    if (!response.ok) refusals.add(`${response.status} ${json().code}`);
    else if (init.method === 'PUT') acknowledged.photos.push(pathname.split('/').at(-1));
    else if (pathname.endsWith('/sync')) {
      const { results } = json();
      const { changes } = JSON.parse(init.body);
      acknowledged.records.push(...changes.filter((_, index) => results[index].status === 'accepted'));
    }
    return new Response(bytes, response);
  }

  const timer = (run, delayMs) => systemTimer(run, delayMs / haste);
  const device = await signedInDevice({ url: origins[0] }, member, { fetch: balanced, timer });
  const files = memoryFiles();
  const photos = createPhotos(device.account, files, { clock: systemClock, fetch: balanced });
  device.account.sync.status.subscribe(() => device.status.problem && problems.add(device.status.problem));

  async function addStyle() {
    const id = randomUUID();
    await photos.keep({ id, width: 60, height: 80, blurred: true, bytes: jpeg, thumb: jpeg });
    await device.records.create('style', style({ photoIds: [id] }));
  }

  async function writeUntil(stopped: AbortSignal) {
    const edited = await shelve(device, 'Edited');
    let newest = await shelve(device, 'Deleted');
    for (let turn = 0; !stopped.aborted; turn++) {
      await device.records.update('product', edited, { name: `Edit ${turn}` });
      if (turn % 3 === 0) await device.records.remove('product', newest);
      newest = await shelve(device, `Product ${turn}`);
      // One at a time, so that a slow machine builds up no backlog.
      if (photos.queued.get().size === 0) await addStyle();
      await delay(PAUSE_MS);
    }
  }

  return { member, device, files, acknowledged, refusals, problems, writeUntil };
}
