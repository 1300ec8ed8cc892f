import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_LABEL_LENGTH } from '../shelf/schema';
import { createReader } from '.';

const reader = createReader();

/** "water, keratin+biotin, ~guess, ?unknown's tags": one group for each position. */
function summary(text, corrections = []) {
  const positions = [];
  for (const { position, ingredient, match, tags } of reader.read(text, corrections).items) {
    (positions[position - 1] ??= []).push(
      ingredient ? (match === 'guess' ? '~' : '') + ingredient.id : `?${tags}`,
    );
  }
  return positions.map((members) => members.join('+')).join(', ');
}
const reads = (text, expected) => expect(summary(text)).toBe(expected);

describe('layout', () => {
  const names = [
    'Aqua (Water)',
    'Cetearyl Alcohol',
    '1,2-Hexanediol',
    'Cocos Nucifera (Coconut) Oil',
    'Alcohol Denat.',
    'Polyquaternium-7',
    'Ext. D&C Violet No. 2',
    'Parfum/Fragrance',
  ];
  const plain = names.join(', ');
  it.each([
    ...[
      ',',
      '; ',
      ' • ',
      '·',
      ' | ',
      '\t',
      ' - ',
      ' – ',
      '. ',
      '\n',
      '\r\n',
      '\n\n',
      ',\n',
      ' ',
      ' / ',
      ' * ',
      '，',
      '<br>',
      '</li><li class="name">',
      ' > ',
      ' 🌿 ',
    ].map((separator) => names.join(separator)),
    ...['- ', '-', '* ', '• ', '✓ '].map((marker) => names.map((name) => marker + name).join('\n')),
    ...['\n', ' ', ', '].map((separator) =>
      names.map((name, index) => `${index + 1}. ${name}`).join(separator),
    ),
    names.map((name, index) => `${index + 1}) ${name}`).join('\n'),
    ...['1. ', '#1 ', '1 - ', '1 ', 'a) '].map((marker) => names.map((name) => marker + name).join('\n')),
    names.map((name, index) => `(${index + 1}) ${name}`).join(' '),
    names.map((name) => `${name} - does its job`).join('\n'),
    plain.replace(', Parfum', ' and Parfum'),
    `Keratin Smooth Shampoo\n${plain}\nCruelty Free`,
    `Ingredients: ${plain}. Ingrédients : ${plain.replace('Aqua (Water)', 'Eau')}`,
    `${plain} 8 fl oz\n\nPairs well with: Keratin Mask, Silk Serum`,
    `${plain}. Try our other scents: lavender, rose, vanilla, mango`,
    JSON.stringify(names),
    plain.toUpperCase(),
    plain.replaceAll(' ', '\n'),
    plain.replaceAll(' ', '\u00a0'),
    plain.replace(/[ ,]/g, ''),
    plain.replace(/[ ,]/g, '').toUpperCase(),
    `1199524 J - INGREDIENTS/INGRÉDIENTS : ${plain}. (F.I.L. C166461/2)`,
    `KERATIN\nCurl Cream\nlngredients\n${plain}\nMade in USA\n8 fl oz`,
    `Directions: wet hair with water, apply, rinse. Ingredients: ${plain}. Caution: avoid alcohol, heat and flame.`,
    `Key ingredients: Keratin, Biotin.\nIngredients: ${plain}`,
    `-Keratin: Strengthens the hair.\n-Argan Oil: Adds shine to curls.\n\n${plain}`,
    `Enriched with shea butter, keratin, and honey for your curls. ${plain}`,
    `${plain} *Certified Organic Ingredient †Fair Trade`,
    `${plain} <ILN40499> Please be aware that ingredient lists may change.`,
  ])('reads %j', (text) => {
    reads(
      text,
      'water, cetearyl-alcohol, 1-2-hexanediol, cocos-nucifera-oil, alcohol-denat, polyquaternium-7, ci-60730, fragrance',
    );
  });

  it.each([
    [
      'Active ingredient: Pyrithione Zinc 1%. Inactive ingredients: Water, Glycerin',
      'zinc-pyrithione, water, glycerin',
    ],
    ['Water + Glycerin + Keratin', 'water, glycerin, keratin'],
    ['Water, Glycerin (and) Keratin', 'water, glycerin+keratin'],
    ['Water, Glycerin and Keratin, Mica', 'water, glycerin+keratin, mica'],
    ['Water\nPEG-12\nDimethicone\nMica', 'water, peg-12-dimethicone, mica'],
    ['Water, PEG-12, Dimethicone', 'water, peg-12, dimethicone'],
    ['Water\nGuar\nHydroxypropyltrimonium\nChloride', 'water, guar-hydroxypropyltrimonium-chloride'],
    ['Water\nButyrospermum Parkii\n(Shea) Butter', 'water, butyrospermum-parkii-butter'],
    ['Water, Glyc&eacute;rine, [K&#233;ratine](https://example.com/a)', 'water, glycerin, keratin'],
    ['Free of parabens\nShea Butter, Keratin and Mica', 'butyrospermum-parkii-butter, keratin, mica'],
    ['Water\nPersea\nGratissima (Avocado)\nOil\nMica', 'water, persea-gratissima-oil, mica'],
    ['Aqua/Water\nBlorp\nMica\nTalc', 'water, ?, mica, talc'],
    ['Free of dyes and mineral oil\nKeratin, Mica, Talc', 'keratin, mica, talc'],
    ['Water, Keratin\nMineral Oil Free', 'water, keratin'],
    ['Water, Silk Amin0 Acids', 'water, ~silk-amino-acids'],
    ['1043455 Fs12, Aqua, Mica', 'water, mica'],
    ['Water, Aminomethyl, Propabol', 'water, ~aminomethyl-propanol'],
    ['Water\n(Sunflower) Helianthus Annuus Seed Oil\nMica', 'water, helianthus-annuus-seed-oil, mica'],
    ['No parabens, Aloe Vera, Keratin', 'aloe-barbadensis-leaf-juice, keratin'],
    ['Water, Fragrance free of phthalates, Keratin, Mica', 'water, fragrance, keratin, mica'],
    ['Water, Blorpyl Dimethicone\nParaben Free', 'water, ?buildup_silicone'],
    ['Ingredients: Water, Mica. Ingredients: Water, Keratin', 'water, mica, water, keratin'],
    ['Water, Glycerin, and Keratin', 'water, glycerin, keratin'],
    ['Water, Laureth-4,1,2-Hexanediol, Blue 1,Red 4', 'water, laureth-4, 1-2-hexanediol, ci-42090, ci-14700'],
    ['Water, Polysorbate 2,Glycerin', 'water, ?, glycerin'],
    [
      'Water, Glycerin,1,2-Hexanediol, 2-Oleamido-1,3-Octadecanediol',
      'water, glycerin, 1-2-hexanediol, 2-oleamido-1-3-octadecanediol',
    ],
    ['Water Cetearyl\nAlcohol Glycerin', 'water, cetearyl-alcohol, glycerin'],
    ['Water\nCetearvl\nAlcohol\nGlycerin', 'water, ~cetearyl-alcohol, glycerin'],
    [
      'Water, Cetearyl, Alcohol, Disodium Cocoyl Gluta - mate',
      'water, cetearyl-alcohol, disodium-cocoyl-glutamate',
    ],
    [
      'AQUAGLYCERIN.PANTHENOLCETEARYL\nALC0HOLPARFUM',
      'water, glycerin, panthenol, ~cetearyl-alcohol, fragrance',
    ],
    ['Water, Dimethicone PEG-100 Stearate', 'water, dimethicone, peg-100-stearate'],
    ['Water, Dimethicone Sulfate-free', 'water, dimethicone'],
    ['Water\nBlorp\nZzzzq\nAlcohol', 'water, ?, ?, alcohol'],
    ['Water, Mica. May contain (+/-): CI 77491', 'water, mica, ci-77491'],
    ['a, b, c, x1, x2, Alcohol Denat.', '?, ?, ?, ?, ?, alcohol-denat'],
    ['Water, our secret blend of oils, Keratin', 'water, ?, keratin'],
  ])('reads %j', reads);
});

describe('what a pack says is left out', () => {
  it.each([
    'Water, Glycerin. Free of keratin, dimethicone, mineral oil and alcohol.',
    'Water, Glycerin\nFree from: keratin, dimethicone, petrolatum, alcohol, silk',
    'Water, Glycerin, free of keratin, dimethicone, alcohol',
    'Free of:\nKeratin\nDimethicone\n\nWater\nGlycerin',
    'No keratin, dimethicone\nWater, Glycerin',
    'Water, Glycerin. Silicone-free. Protein free. Alcohol-Free.',
    'Water, Glycerin. Keratin, dimethicone and paraben free.',
    'Water, Glycerin. Formulated without dimethicone, keratin, or SD alcohol 40.',
    'Water, Glycerin. Does not contain keratin, dimethicone.',
    'Water, Glycerin\nNo mineral oil, sulfates, parabens, silicones, phthalates, gluten, paraffin, propylene glycol, PABA or DEA',
    ...[
      'Free-from:',
      'Free of the following ingredients:',
      'Free of harsh ingredients like',
      'Our products do not contain',
      'We don’t use',
      'What’s not in it:',
    ].map((denial) => `Water, Glycerin. ${denial} dimethicone, keratin, petrolatum, alcohol.`),
    'Water, Glycerin\nSulfate, Silicone, Protein & Paraben-Free',
    'Water, Glycerin. *Natural source of protein',
    'Water, no silicones, Glycerin, no protein',
    'Water, Glycerin (no keratin, dimethicone or alcohol)',
    'Sans silicone, sans alcool. Ingrédients : Water, Glycerin',
    '0% silicones, alcohol. Water, Glycerin',
    'Silicone-Free Protein-Free Conditioner\nWater, Glycerin',
    'Water, Glycerin. Follow with our protein treatment.',
  ])('raises nothing in %j', (text) => reads(text, 'water, glycerin'));
});

describe('names', () => {
  it.each([
    ['Certified Organic Unrefined Shea Butter*', 'butyrospermum-parkii-butter'],
    ['Butyrospermum Parkii (Shea Butter)', 'butyrospermum-parkii-butter'],
    ['Shea (Butyrospermum Parkii) Butter', 'butyrospermum-parkii-butter'],
    ['OLEA EUROPAEA OIL / OLIVE FRUIT OIL', 'olea-europaea-fruit-oil'],
    ['Jamaican Black Castor Oil', 'ricinus-communis-seed-oil'],
    ['jojoba', '~simmondsia-chinensis-seed-oil'],
    ['Mango Butter Mangifera Indica', '~mangifera-indica-seed-butter'],
    ['Argania Spinosa Kernel (Argan) Oil', 'argania-spinosa-kernel-oil'],
    ['Rosmarinus Officinalis (Rosemary) Oil', 'rosmarinus-officinalis-leaf-oil'],
    ['L-Proline', 'proline'],
    ['S.D. Alcohol 40', 'sd-alcohol-40'],
    ['Peppermint Essential Oil', 'mentha-piperita-oil'],
    ['Water\\Aqua\\Eau', 'water'],
    ['Aqua (Water, Eau)', 'water'],
    ['Yeast Extract/Faex/Extrait de Levure', 'yeast-extract'],
    ['Phthalate-Free Fragrance', 'fragrance'],
    ['Cetyl Alcohol (Coconut Oil)', 'cetyl-alcohol'],
    ['Cetearyl Alcohol (a fatty alcohol)', 'cetearyl-alcohol'],
    ['Alcohol (Cetearyl)', 'cetearyl-alcohol'],
    ['SD Alcohol 40-B (Alcohol Denat.)', 'sd-alcohol-40-b'],
    ['Hydrolyzed Triticum Vulgare (Wheat) Protein', '~hydrolyzed-wheat-protein'],
    ['Saw Palmetto Extract', '~serenoa-serrulata-fruit-extract'],
    ['Неxyl Cinnamal', 'hexyl-cinnamal'],
    ['Hydrolyzed Vegetable Pr0tein', '~hydrolyzed-vegetable-protein'],
    ['Polyquatemium-1O', '~polyquaternium-10'],
    ['Hydrolyzed (Wheat, Corn, Soy) Protein', '?protein'],
    ['SD Alcohol 3-C', '?drying_alcohol'],
    ['Fragrance (Limonene, Linalool)', 'fragrance+limonene+linalool'],
    ['Keravis (Hydrolyzed Vegetable Protein)', 'hydrolyzed-vegetable-protein'],
    [
      'Curl Complex [Aloe Barbadensis (Aloe) Leaf Juice, Blorp, Silk Protein]',
      'aloe-barbadensis-leaf-juice+?+silk',
    ],
    ['Cetyl and Stearyl Alcohol', 'cetearyl-alcohol'],
  ])('names %s', reads);

  it.each([
    'PEG-81',
    'PEG-25 Stearate',
    'PEG-8 Castor Oil',
    'Olive Oil Fatty Acid',
    'Blorpyl Glucoside (Coconut)',
    'Prunus Dulcis (Almond) Milk',
    'Wheat',
    'Ceteareth-200',
    'Ethyl Gluceth-20',
    'Ethylisothiazolinone',
    'Disodium Benzoate',
    'Magnesium Sulfite',
    'Vitamin Z',
    'Natural Silicone Alternative',
    'Dimethicone PEG-8 Laurate',
    'Tallow Alcohol',
    'Madeupyl Alcohol',
    'Madeupyl\nAlcohol',
    'Fatty Alcohol',
    'Blorpoxyethanol',
    'Blorpia Vulgaris Flower Water',
    'Keratin Blorpyl Amino Acids',
  ])('would rather not know %j', (text) => reads(text, '?'));

  it.each([
    ['Hydrolyzed Tigernut Protein', '?protein'],
    ['Hydrolyzed Pear Protein', '?protein'],
    ['Blorpdimonium Hydrolyzed Silk', '?protein'],
    ['Hydrolyzed Protein from Peas', '?protein'],

    ['Gluten-Free Blorp Protein', '?protein'],
    ['Bis-Blorpyl Amodimethicone', '?buildup_silicone'],
    ['Hydrolyzed Protein (Wheat)', '?protein'],
    ['Blorp Protien', '?protein'],
    ['Hydrolyzed Hair Keratin', '?protein'],
    ['Silicone', '?buildup_silicone'],
    ['Polysilicone-99', '?buildup_silicone'],
    ['PEG-3 Dimethicone', '?buildup_silicone'],
    ['PEG-32 Dimethicone', '?'],

    ['Cycloheptasiloxane', '?'],

    ['Ammonium Laureth-5 Sulfate', '?clarifying'],
  ])('judges the unlisted %s by its class', (name, expected) => {
    reads(`Water, ${name}`, `water, ${expected}`);
    reads(`Glycerln, Panthenoi, ${name}, Water`, `~glycerin, ~panthenol, ${expected}, water`);
  });

  it('guesses more boldly only where the text is plainly damaged', () => {
    reads('Water, Glycerin, Phenoxyetha', 'water, glycerin, ?');
    reads('Water, Glycerln, Panthenoi, Phenoxyetha', 'water, ~glycerin, ~panthenol, ~phenoxyethanol');
  });
});

it('applies her corrections', () => {
  const corrections = [
    { text: 'Blorp', ingredientId: 'keratin' },
    { text: 'Glycerln', ingredientId: null },
    { text: 'Water', ingredientId: 'gone' },
  ];
  expect(summary('Water, BLORP, Glycerln', corrections)).toBe('water, keratin, ?');
  expect(reader.read('Blorp', corrections).items[0]).toMatchObject({ match: 'corrected', tags: ['protein'] });
});

it('lets editors add ingredients and correct listed ones', () => {
  const edited = createReader([
    { id: 'blorp', inciName: 'Blorp', everydayName: null, aliases: ['Zzzzq'], tags: ['hold'], families: [] },
    { ...reader.ingredient('pvp'), role: undefined, aliases: [], tags: [] },
  ]);
  expect(edited.read('Zzzzq, PVP').items.map(({ tags }) => tags)).toEqual([['hold'], []]);
  expect(edited.find('Povidone')).toBeUndefined();
  expect(edited.search('zzz', 5).map(({ id }) => id)).toEqual(['blorp']);
});

it('tidies a photo’s text down to its list', () => {
  const photo =
    'Curl Cream\nApply to wet hair.\nINGREDIENTS:Water,Cetearyl\nAlcohol Glycerin.Parfum\nMade in USA';
  expect(reader.tidy(photo)).toBe('Water, Cetearyl Alcohol, Glycerin, Parfum');
  const damaged = 'Glycerln, Panthenoi, coconut oil fatty acid, olive oil fatty acid';
  expect(reader.tidy(damaged)).toBe(damaged);
  expect(reader.tidy('Apply to wet hair.')).toBe('Apply to wet hair.');
});

it.each([
  ['shea', 'butyrospermum-parkii-butter'],
  ['cocon', 'cocos-nucifera-oil'],
  ['glyc', 'glycerin'],
  ['alcohol denat.', 'alcohol-denat'],
  ['oil castor', 'ricinus-communis-seed-oil'],
  ['castor', 'ricinus-communis-seed-oil'],
  ['dimethacone', 'dimethicone'],
  ['paraben', 'methylparaben'],
  ['sls', 'sodium-lauryl-sulfate'],
])('suggests for %j', (query, id) => expect(reader.search(query, 5)[0].id).toBe(id));

describe('any text', () => {
  const scraps = [
    'Water',
    'Alcohol',
    'Cetearyl',
    'Dimethlcone',
    'PEG-',
    '8',
    'Ingredients',
    'no ',
    ' and ',
    '💜',
    'İ',
    'ﬃ',
    '\ud83d',
    ...',.:()[]/*-\n ',
  ];

  it('gives items in order, with no position skipped', () => {
    const texts = fc.array(
      fc.oneof(fc.constantFrom(...scraps), fc.string({ unit: 'binary', maxLength: 3 })),
      { size: 'medium' },
    );
    fc.assert(
      fc.property(texts, (pieces) => {
        const positions = reader.read(pieces.join('')).items.map(({ position }) => position);
        return positions.every(
          (position, index) => position > 0 && [0, 1].includes(position - (positions[index - 1] ?? 0)),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('is read to the end when it repeats up to the limit', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...scraps), { minLength: 1, maxLength: 4 }), (pieces) => {
        const ending = '. Ingredients: Water, Glycerin, Panthenol, Keratin';
        const text = ending.padStart(MAX_LABEL_LENGTH, pieces.join(''));
        return reader.read(text).items.at(-1).ingredient.id === 'keratin';
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('is refused past the limit', () => {
    expect(() => reader.read('a'.repeat(MAX_LABEL_LENGTH + 1))).toThrow('more than 20,000 characters');
  });
});
