import { expect, it } from 'vitest';
import { FAMILIES, ROLES, TAGS } from '../ingredients';
import { idSchema } from '../text';
import { classify } from './classes';
import { atOnce } from '../slices';
import { keyOf } from './key';
import { createReader } from './reader';
import { namesOf, parseList } from './reference';

const rows = atOnce(parseList());
const list = rows.map(({ ingredient }) => ingredient);
const reader = createReader();

it('has well-formed lines, each with an id of its own', () => {
  const faulty = rows.filter(
    ({ ingredient: { id, role, tags, families }, share }) =>
      !idSchema.safeParse(id).success ||
      !ROLES.includes(role) ||
      !tags.every((tag) => TAGS.includes(tag)) ||
      !families.every((family) => FAMILIES.includes(family)) ||
      !(share > 0 && share <= 1),
  );
  expect(faulty).toEqual([]);
  expect(new Set(list.map(({ id }) => id)).size).toBe(list.length);
  expect(list.length).toBeGreaterThan(5000);
});

it('gives no name to two ingredients', () => {
  const keys = list.flatMap((ingredient) => [...new Set(namesOf(ingredient).map(keyOf))]).sort();
  expect(keys.filter((key, index) => key === keys[index + 1])).toEqual([]);
});

it('reads every name on a label as its own ingredient', () => {
  const misread = list.flatMap((ingredient) =>
    namesOf(ingredient).filter((name) => {
      const ids = reader.read(`Mica, ${name}, Talc`).items.map((item) => item.ingredient?.id);
      return ids.join() !== `mica,${ingredient.id},talc`;
    }),
  );
  expect(misread).toEqual([]);
});

it('tags by chemical class, but for these exceptions', () => {
  const exceptions = list.filter(({ inciName, tags, families }) => {
    const implied = classify(inciName);
    return (
      implied.tags.some((tag) => !tags.includes(tag)) ||
      implied.families.some((family) => !families.includes(family))
    );
  });
  expect(Object.fromEntries(exceptions.map(({ inciName, role }) => [inciName, role]))).toEqual({
    'Acrylic Acid/VP Crosspolymer': 'thickener',
    'Ammonium Acryloyldimethyltaurate/VP Copolymer': 'thickener',
    'Sodium Acryloyldimethyltaurate/VP Crosspolymer': 'thickener',
    'Styrene/VP Copolymer': 'opacifier',
    'Triacontanyl PVP': 'film_former',
    'VP/Eicosene Copolymer': 'film_former',
    'VP/Hexadecene Copolymer': 'film_former',
    'Drometrizole Trisiloxane': 'uv_filter',
  });
});

it.each([
  [
    'protein',
    'Keratin; Hydrolyzed Silk; Hydrolyzed Quinoa; Collagen',
    'Silk Amino Acids; Arginine; Pea Peptide; Zea Mays Silk Extract',
  ],
  [
    'drying_alcohol',
    'Ethanol; SD Alcohol 40; Isopropyl Alcohol',
    'Cetyl Alcohol; Benzyl Alcohol; Polyvinyl Alcohol; Phenoxyethanol',
  ],
  [
    'buildup_silicone',
    'Amodimethicone; Dimethiconol; PEG-7 Amodimethicone; Quaternium-80',
    'Cyclopentasiloxane; Trisiloxane; PEG-8 Dimethicone; Silica',
  ],
  [
    'clarifying',
    'SLS; Sodium Coco-Sulfate; Sodium C14-16 Olefin Sulfonate; TEA-Dodecylbenzenesulfonate',
    'BTMS; Magnesium Sulfate; Sodium Xylenesulfonate',
  ],
  [
    'hold',
    'PVP; VP/VA Copolymer; Polyquaternium-4; Polyquaternium-11; Polyquaternium-69',
    'Carbomer; Xanthan Gum; Polyquaternium-7; Polyquaternium-10',
  ],
  [
    'emollient',
    'Shea Butter; Castor Oil; Isopropyl Myristate; Cetearyl Alcohol',
    'Peppermint Oil; Tea Tree Oil; Rosemary Oil',
  ],
  ['moisture', 'Water; Aloe Vera; Glycerin; Honey', 'Coconut Oil; Dimethicone'],
])('follows the ruling on %s', (tag, tagged, untagged) => {
  const names = `${tagged}; ${untagged}`.split('; ');
  expect(names.filter((name) => reader.find(name).tags.includes(tag)).join('; ')).toBe(tagged);
});
