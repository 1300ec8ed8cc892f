import { addDays } from '@hair/core/calendar';
import { assess } from '@hair/core/fit';
import { adviceBeforeWash, diaryOf, findPatterns, shelfClues } from '@hair/core/insights';
import { createReader } from '@hair/core/labels';
import { photoIdsOf, recordSchemas } from '@hair/core/records';
import { shelfReport } from '@hair/core/shelf';
import { expect, test } from 'vitest';
import { createHistory, ONE_YEAR, TEN_YEARS } from '.';

const reader = createReader();
const label = ({ ingredientText }) => reader.read(ingredientText);
const all = ({ records }, kind) =>
  records.filter((each) => each.kind === kind).map(({ id, data }) => ({ ...data, id }));

test.each([0, 1, 2, 3, 4, 5, 6])('the demo year shows every insight, loaded on day %i of a week', (day) => {
  const history = createHistory(addDays('2028-02-26', day), ONE_YEAR);
  const [washes, shelf, [profile]] = ['wash', 'product', 'profile'].map((kind) => all(history, kind));

  const patterns = findPatterns(diaryOf(washes, shelf), label);
  expect(patterns.map(({ id }) => id).sort()).toEqual(['family-protein', 'gap-12', 'product-aloeMask']);

  const { favorites, suspects } = shelfClues(shelf, label, reader.share);
  expect(favorites).not.toEqual([]);
  expect(suspects.map(({ name }) => name)).toContain('Silicones');

  expect(
    adviceBeforeWash(washes, shelf, { label, fit: (each) => assess(label(each), profile) }),
  ).toMatchObject([
    { code: 'buildup', remedy: { id: 'clarifier' } },
    { code: 'protein', remedy: { id: 'aloeMask' } },
  ]);
  expect(shelfReport(shelf, label).findings).toMatchObject([{ code: 'protein_creep' }]);
});

test('ten years come in the sizes asked for, and every record is valid', () => {
  const history = createHistory('2027-01-08', TEN_YEARS);
  expect(['product', 'wash', 'habitCheck'].map((kind) => all(history, kind).length)).toEqual([
    300, 520, 15_000,
  ]);
  expect(history.records.filter(({ kind, data }) => !recordSchemas[kind].safeParse(data).success)).toEqual(
    [],
  );
  expect(history.photos).toHaveLength(120);
  expect(history.records.flatMap(({ kind, data }) => photoIdsOf(kind, data))).toEqual(
    history.photos.map(({ id }) => id),
  );
});
