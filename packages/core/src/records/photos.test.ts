import { expect, test } from 'vitest';
import { notingRemovedPhotos, reunitePhotos } from './photos';

const entry = { photoId: 'a', blurred: true, lengthCm: 20, point: 'chin', measured: 'stretched' };
const edit = (changes) => notingRemovedPhotos('growthEntry', entry, { ...entry, ...changes });

test('an entry whose photo went on one device and whose length on another keeps the length', () => {
  const { data } = reunitePhotos(
    'growthEntry',
    edit({ lengthCm: null, point: null }),
    edit({ photoId: null }),
  );
  expect(data).toMatchObject({ photoId: null, blurred: false, lengthCm: 20, point: 'chin' });
});

test('whatever two edits meet, sending either again changes nothing', () => {
  const edits = ['a', 'b', 'c', null].map((photoId) => edit({ photoId }));
  for (const winner of edits) {
    for (const loser of edits) {
      const settled = reunitePhotos('growthEntry', winner, loser)?.data ?? winner;
      for (const again of [winner, loser])
        expect(reunitePhotos('growthEntry', settled, again)).toBeUndefined();
    }
  }
});
