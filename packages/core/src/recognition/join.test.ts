import { describe, expect, it } from 'vitest';
import { joinLabelTexts } from './join';

const LINES = [
  'Ingredients: Water, Cetearyl Alcohol, Cocos Nucifera',
  '(Coconut) Oil, Behentrimonium Chloride, Glycerin,',
  'Ricinus Communis (Castor) Seed Oil, Hydrolyzed Silk,',
  'Simmondsia Chinensis (Jojoba) Seed Oil, Panthenol,',
  'Guar Hydroxypropyltrimonium Chloride, Citric Acid,',
  'Phenoxyethanol, Ethylhexylglycerin, Fragrance.',
];
const WHOLE = LINES.join('\n');
const lines = (from, to) => LINES.slice(from, to).join('\n');
const columns = (from, to) => LINES.map((line) => line.slice(from, to)).join('\n');

describe('joinLabelTexts', () => {
  it('gives the whole label from any two photos that cover it, and in either order when they overlap', () => {
    for (let end = 1; end <= LINES.length; end++) {
      for (let start = 0; start <= end; start++) {
        expect(joinLabelTexts(lines(0, end), lines(start))).toBe(WHOLE);
        if (start < end) expect(joinLabelTexts(lines(start), lines(0, end))).toBe(WHOLE);
      }
    }
  });

  it('sees the overlap through misread letters and lost spaces', () => {
    expect(joinLabelTexts(lines(0, 4), lines(2).replace('Ricinus Communis', 'RlcinusCornmunis'))).toBe(WHOLE);
  });

  it('drops the half lines at the edges of both photos', () => {
    expect(joinLabelTexts(`${lines(0, 4)}\nUuai nyuiunypiupy`, `uuuuiiui un ueiieiiu\n${lines(2)}`)).toBe(
      WHOLE,
    );
  });

  it('continues a text that was put on one line', () => {
    const joined = joinLabelTexts(lines(0, 4).replaceAll('\n', ' '), lines(2));
    expect(joined.replaceAll('\n', ' ')).toBe(LINES.join(' '));
  });

  it('continues each line around a bottle', () => {
    expect(joinLabelTexts(columns(0, 32), columns(20))).toBe(WHOLE);
    expect(joinLabelTexts(columns(20), columns(0, 32))).toBe(WHOLE);
    expect(joinLabelTexts(columns(0, 32), `Rinse well.\n${columns(20)}`)).toBe(`Rinse well.\n${WHOLE}`);
  });

  it.each([
    ['Water, Cetyl Alcohol', 'Cetearyl Alcohol, Glycerin'],
    ['Water, Sodium Lauryl Sulfate', 'Sodium Laureth Sulfate, Glycerin'],
    ['Water, Hydrolyzed Wheat Protein', 'Hydrolyzed Oat Protein, Glycerin'],
    ['Water, Hydrolyzed Silk Protein', 'Hydrolyzed Milk Protein, Glycerin'],
    ['Water, PEG-40 Hydrogenated Castor Oil', 'PEG-60 Hydrogenated Castor Oil, Glycerin'],
  ])('keeps both of two similar names: %s', (first, second) => {
    expect(joinLabelTexts(first, second)).toBe(`${first}\n${second}`);
  });

  it('takes an empty text on either side', () => {
    expect(joinLabelTexts('', WHOLE)).toBe(WHOLE);
    expect(joinLabelTexts(WHOLE, ' \n')).toBe(WHOLE);
  });
});
