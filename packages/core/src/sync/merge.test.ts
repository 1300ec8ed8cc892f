import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isStamp, nextStamp, supersedes } from './merge';

const clock = fc.integer({ min: -1e12, max: 1e14 });

test('a write beats the version that it replaces, whatever the clocks say', () => {
  const holds = fc.property(clock, clock, fc.uuid(), fc.uuid(), (then, now, tieThen, tieNow) => {
    const replaced = nextStamp(then, undefined, tieThen);
    const stamp = nextStamp(now, replaced, tieNow);
    return isStamp(replaced) && isStamp(stamp) && stamp > replaced;
  });
  fc.assert(holds, { seed: 1 });
});

test('versions merge to the same one in any order, and to a deletion if there is one', () => {
  const version = fc.record({
    stamp: fc.nat(5).map((time) => nextStamp(time, undefined, '00000000')),
    data: fc.constantFrom({}, null),
  });
  const merge = (versions) =>
    versions.reduce((held, next) => (supersedes(next, held) ? next : held), undefined);
  const holds = fc.property(fc.array(version, { minLength: 1 }), (versions) => {
    expect(merge(versions)).toEqual(merge([...versions].reverse()));
    expect(merge(versions).data === null).toBe(versions.some(({ data }) => data === null));
  });
  fc.assert(holds, { seed: 1 });
});
