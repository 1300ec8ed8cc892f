import { assess } from '@hair/core/fit';
import {
  adviceBeforeWash,
  closestOnShelf,
  dislikeOf,
  isDisliked,
  likenessTo,
  ofLikestKind,
  pickAlternatives,
  shelfClues,
  stylistSummary,
  summaryText,
} from '@hair/core/insights';
import { describe, expect, test } from 'vitest';
import { label, product, reader, saved, step, times, washesOf } from './helpers';

const profile = saved('profile', { proteinSensitive: 'no' });
const made = (name, ingredients, more) =>
  product(name, `Water, ${ingredients}, Phenoxyethanol, Fragrance`, more);
const names = (things) => things.map(({ name }) => name);

describe('from her shelf', () => {
  const shelf = [
    made('A', 'Honey, Cetearyl Alcohol, Citric Acid', { holyGrail: true }),
    made('B', 'Honey, Cetearyl Alcohol, Citric Acid', { holyGrail: true, status: 'retired' }),
    made('C', 'Dimethicone, Coconut Oil, Cetearyl Alcohol, Hydrolyzed Silk', { status: 'retired' }),
    made('D', 'Amodimethicone, Coconut Oil, Cetearyl Alcohol, Keratin', { moisture: 1, slip: 3 }),
  ];
  const clues = shelfClues(shelf, label, reader.share);

  test('each end shows what it alone shares, without what nearly everything has', () => {
    expect(clues.favorites).toMatchObject([{ name: 'Honey', inGrails: { length: 2 }, inLetdowns: [] }]);
    expect(names(clues.suspects)).toEqual(['Silicones', 'Coconut oil', 'Protein']);
  });

  test('two bottles of one product share nothing worth telling', () => {
    const twice = [...shelf.slice(0, 3), { ...shelf[2], id: 'again' }];
    expect(shelfClues(twice, label, reader.share).suspects).toEqual([]);
  });

  test.each(clues.suspects)('disliking $name flags it, and can be undone', (clue) => {
    const { change, undo } = dislikeOf(clue, profile);
    const changed = { ...profile, ...change };
    expect([isDisliked(clue, profile), isDisliked(clue, changed)]).toEqual([false, true]);
    expect(shelf.map((each) => assess(label(each), changed).verdict)).toEqual([
      'good',
      'good',
      'avoid',
      'avoid',
    ]);
    expect({ ...changed, ...undo(changed) }).toEqual(profile);
  });
});

describe('in the aisle', () => {
  const bottle = made('Scanned', 'Mango Butter, Glycerin, Cetearyl Alcohol, Panthenol, Honey');
  const alike = (others) =>
    others.map((other) => ({
      bottle: other,
      likeness: likenessTo(label(bottle), reader.share)(label(other)),
    }));
  const closest = (...shelf) => closestOnShelf(bottle, alike(shelf))?.product.name;

  test('rare ingredients and high places count for more', () => {
    expect(closest(made('Common', 'Glycerin, Squalane'), made('Rare', 'Mango Butter, Squalane'))).toBe(
      'Rare',
    );
    expect(
      closest(made('Low', 'Squalane, Kaolin, Mango Butter'), made('High', 'Mango Butter, Squalane, Kaolin')),
    ).toBe('High');
  });

  test('sharing water and a preservative is no resemblance', () => {
    expect(closest(made('Other', 'Squalane, Kaolin'), product('Unlabeled'))).toBeUndefined();
  });

  test('a label with no category is taken for the kind of product that it most resembles', () => {
    const catalogue = alike([
      made('Unsorted', 'Mango Butter, Glycerin, Panthenol, Honey', { category: 'other' }),
      made('Shampoo', 'Sodium Laureth Sulfate, Mango Butter', { category: 'shampoo' }),
      made('Likest', 'Mango Butter, Honey', { category: 'conditioner' }),
      made('Plain', 'Cetearyl Alcohol', { category: 'conditioner' }),
    ]);
    expect(ofLikestKind(catalogue).map((each) => each.bottle.name)).toEqual(['Likest', 'Plain']);
  });

  test('three alternatives at most, and none that let her down', () => {
    const good = ['Squalane', 'Kaolin', 'Lanolin', 'Mica', 'Biotin'].map((extra) =>
      made(extra, `Mango Butter, ${extra}`),
    );
    const [first] = pickAlternatives(bottle, alike(good), []);
    const picked = pickAlternatives(bottle, alike(good), [{ ...first, status: 'retired' }]);
    expect(picked).toHaveLength(3);
    expect(picked).not.toContain(first);
  });
});

describe('before a wash', () => {
  const shelf = [
    made('Serum', 'Dimethicone'),
    made('Repair', 'Hydrolyzed Keratin', { category: 'deep_conditioner' }),
    made('Soft', 'Honey', { category: 'deep_conditioner' }),
    made('Coating', 'Sodium Laureth Sulfate, Dimethicone', { category: 'shampoo', holyGrail: true }),
    made('Empty', 'Sodium Laureth Sulfate', { category: 'shampoo', status: 'finished' }),
    made('Reset', 'Sodium Laureth Sulfate', { category: 'shampoo' }),
  ];
  const advise = (washes) =>
    adviceBeforeWash(washes, shelf, { label, fit: (each) => assess(label(each), profile) });
  const after = (...used) => advise(washesOf(used.map((ids) => [null, ids])));

  test('buildup counts from the clarifying step on, and the remedy is in use and adds none', () => {
    expect(after(['Serum'], ['Reset', 'Serum'], ['Soft'], ['Serum'])).toMatchObject([
      { code: 'buildup', washes: 2, clarifiedOn: '2026-01-15', remedy: { name: 'Reset' } },
    ]);
    expect(after(['Serum'], ['Serum', 'Reset'], ['Serum'])).toEqual([]);
  });

  test('a skipped clarifier cleared nothing', () => {
    const washes = washesOf(times(3, () => [null, ['Serum']]));
    washes[2].stepsDone.push(step(['Reset'], 'skipped'));
    expect(advise(washes)).toMatchObject([{ washes: 3, clarifiedOn: undefined }]);
  });

  test('protein counts only in a row', () => {
    expect(after(['Repair'], ['Repair'], ['Repair'])).toMatchObject([
      { code: 'protein', washes: 3, remedy: { name: 'Soft' } },
    ]);
    expect(after(['Repair'], ['Soft'], ['Repair'], ['Repair'])).toEqual([]);
  });
});

test('the summary for her stylist has only the parts with something to say', () => {
  const facts = {
    profile: { ...profile, units: 'in', dislikedFamilies: ['shea'], dislikedIngredientIds: ['honey'] },
    shelf: [product('Mask', '', { holyGrail: true })],
    routines: [saved('routine')],
    washes: [],
    growth: [saved('growthEntry', { date: '2026-03-01', lengthCm: 25.4 })],
    patterns: [],
    ingredient: reader.ingredient,
  };
  expect(summaryText(stylistSummary(facts, '2026-04-01')).split('\n\n')).toEqual([
    'My hair:\n4C, low porosity, not protein sensitive\nMaintaining\nGoals: length and moisture',
    'My hair dislikes:\nShea, Honey',
    'My routine:\nMoisture reset, every 7 days\n1. Deep condition',
    'My holy grails:\nSample Naturals Mask',
    'My growth:\n10 in stretched on March 1',
  ]);
});
