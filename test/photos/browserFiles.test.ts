import 'fake-indexeddb/auto';
import { expect, test } from 'vitest';
import { indexedDbFiles } from '../../apps/mobile/src/platform/web/photos/files';

test('a folder in IndexedDB is listed and cleared without its neighbors', async () => {
  const files = indexedDbFiles('photos');
  for (const folder of ['her', 'hers', 'hers-drafts']) {
    for (const name of ['a.jpg', 'b.jpg']) await files.write(folder, name, Uint8Array.of(1, 2));
  }
  await files.remove('hers', 'a.jpg');
  expect(await files.list('hers')).toEqual(['b.jpg']);

  await files.clear('hers');
  expect(await files.read('hers', 'b.jpg')).toBeUndefined();
  expect(await files.list('hers-drafts')).toEqual(['a.jpg', 'b.jpg']);
  expect([...(await files.read('her', 'a.jpg'))]).toEqual([1, 2]);
});
