import { describe, expect, it } from 'vitest';
import { createReader } from '../labels';
import { assess, fitNotes } from '.';

const reader = createReader();
const PROFILE = {
  curlPattern: '4C',
  porosity: 'normal',
  proteinSensitive: 'no',
  journey: 'maintaining',
  goals: [],
  dislikedIngredientIds: [],
  dislikedFamilies: [],
  dislikedWords: [],
};
const fit = (text, profile = {}) => assess(reader.read(text), { ...PROFILE, ...profile });
const notes = (text, category, profile = {}) =>
  fitNotes(reader.read(text), { ...PROFILE, ...profile }, category);
const titles = (...given) => notes(...given).map(({ title }) => title);

describe('the verdict', () => {
  it.each([
    ['Water, Keratin', { proteinSensitive: 'yes' }, 'avoid'],
    ['Water, Keratin', { proteinSensitive: 'unsure', porosity: 'low' }, 'caution'],
    ['Water, Keratin', { proteinSensitive: 'unsure' }, 'good'],
    ['Water, Keratin', { porosity: 'low' }, 'good'],
    ['Water, Glycerin, Mica, Talc, Alcohol', {}, 'caution'],
    ['Water, Glycerin, Mica, Talc, PVP, Alcohol', {}, 'good'],
    ['Water, Glycerin, Mica, Talc, PVP, Alcohol', { dislikedIngredientIds: ['alcohol'] }, 'avoid'],
    ['Water, Blorp', {}, 'good'],
    ['Water, Blorp, Zzzzq', {}, 'unknown'],
    ['Dimethicone, Blorp, Zzzzq', {}, 'caution'],
    ['', {}, 'unknown'],
  ])('on %j for %j is %s', (text, profile, verdict) => expect(fit(text, profile).verdict).toBe(verdict));

  it('says when a flag rests on the look of a name', () => {
    expect(fit('Water, Madeupyl Dimethicone')).toMatchObject({
      recognized: 1,
      total: 2,
      flags: [
        {
          code: 'buildup',
          position: 2,
          name: 'Madeupyl Dimethicone',
          looksLike: true,
          reason: expect.stringContaining('clarifying wash'),
        },
      ],
    });
  });
});

describe('dislikes', () => {
  const disliked = (text, profile) =>
    fit(text, profile)
      .flags.filter(({ code }) => code === 'disliked')
      .map(({ item }) => item.text)
      .join(', ');

  it.each([
    ['sulfates', 'Sodium Laureth Sulfate', 'Behentrimonium Methosulfate, Magnesium Sulfate'],
    ['silicones', 'Cyclopentasiloxane, PEG-12 Dimethicone, Madeupyl Methicone', 'Silica'],
    ['coconut', 'Cocos Nucifera Oil, Coconut Milk', 'Cocamidopropyl Betaine, Cetyl Alcohol (Coconut)'],
    ['shea', 'Butyrospermum Parkii Oil, Shea Butter Ethyl Esters', 'Cocoa Butter'],
    ['mineral_oil', 'Paraffinum Liquidum, Petrolatum', 'Olive Oil'],
    ['waxes', 'Cera Alba, Ozokerite', 'Emulsifying Wax, Ceramide NP'],
    ['fragrance', 'Parfum, Linalool', 'Benzyl Alcohol'],
    ['parabens', 'Methylparaben', 'Phenoxyethanol'],
    ['formaldehyde_releasers', 'DMDM Hydantoin, Diazolidinyl Urea, Quaternium-15', 'Urea'],
  ])('finds the family %s', (family, members, others) => {
    expect(disliked(`${members}, ${others}`, { dislikedFamilies: [family] })).toBe(members);
  });

  it.each([
    ['Oats', 'Avena Sativa Kernel Extract', 'Sodium Benzoate'],
    ['PEG-8', 'PEG-8', 'PEG-80 Sorbitan Laurate'],
    ['ethylparaben', 'Ethylparaben', 'Methylparaben'],
    ['soy', 'Glycine Soja Oil', 'Water'],
    ['honey', 'Mel, Hydroxypropyltrimonium Honey', 'Lonicera Japonica (Honeysuckle) Flower Extract'],
    ['phthalates', 'Diethyl Phthalate', 'Phthalate-Free Fragrance, Parfum (no phthalates)'],
    ['protein', 'Keratin', 'Arginine'],
    ['polyquat', 'Polyquaternium-7', 'Water'],
    ['glycerine', 'Glycerin', 'Water'],
    ['chébé', 'Chebe Powder', 'Water'],
  ])('finds her word %j', (word, members, others) => {
    expect(disliked(`${members}, ${others}`, { dislikedWords: [word, '?!'] })).toBe(members);
  });

  it('finds an ingredient under its other official names', () => {
    const profile = { dislikedIngredientIds: ['alcohol-denat', 'aloe-barbadensis-leaf-juice'] };
    expect(disliked('SD Alcohol 40-B, Aloe Leaf Extract, Cetyl Alcohol', profile)).toBe(
      'SD Alcohol 40-B, Aloe Leaf Extract',
    );
  });
});

describe('notes', () => {
  const BUTTER = 'Water, Glycerin, Mica, Talc, Shea Butter, Beeswax';

  it('name their ingredients', () => {
    expect(notes(BUTTER, 'cream', { porosity: 'low' })[0]).toMatchObject({
      tone: 'watch',
      text: expect.stringMatching(/^Shea butter and beeswax can sit/),
    });
  });

  it('depend on her hair', () => {
    expect(titles(BUTTER, 'cream')).toEqual(['Rich enough for coils']);
    expect(titles(BUTTER, 'cream', { curlPattern: '3A' })).toEqual(['May weigh your curls down']);
    expect(titles('Water, BTMS', 'conditioner', { journey: 'transitioning' })).toEqual([
      'Slip for two textures',
    ]);
    expect(titles('Water, Olive Oil', 'oil', { curlPattern: '3C', goals: ['length'] })).toEqual([
      'Oil that gets inside the strand',
    ]);
  });

  it('depend on position, and on whether the product rinses out', () => {
    expect(titles(BUTTER, 'conditioner', { curlPattern: '3A' })).toEqual([]);
    expect(titles(`Kaolin, Silica, ${BUTTER}`, 'cream', { curlPattern: '3A' })).toEqual([]);
  });

  it('know a shampoo by its label', () => {
    expect(titles('Water, SLS, Shea Butter', 'other')).toEqual(['Clears buildup']);
    expect(titles('Water, SLS, Shea Butter', 'other', { goals: ['moisture'] })).toEqual([
      'Strong for your moisture goal',
    ]);
  });

  it('mention amino acids to sensitive hair without changing the verdict', () => {
    const sensitive = { proteinSensitive: 'yes' };
    expect(titles('Water, Silk Amino Acids', 'leave_in', sensitive)).toEqual(['Protein’s smaller cousins']);
    expect(fit('Water, Silk Amino Acids', sensitive).verdict).toBe('good');
  });

  it('never praise what she dislikes', () => {
    expect(titles(BUTTER, 'cream', { dislikedFamilies: ['shea'] })).toEqual([]);
    expect(titles('Water, SLS, Coco-Betaine', 'shampoo', { dislikedFamilies: ['sulfates'] })).toEqual([]);
  });
});
