import type { Category } from '@hair/core/shelf';
import { searchable } from '@hair/core/text';
import type { ExportRow } from './exportFile';

// Most rows have no category tags and few are in English, so names count too, in the commonest languages.
// The patterns are matched against `searchable` text.
const anyOf = (...patterns: string[]) => new RegExp(patterns.join('|'));

const SHAMPOO = 'sh?ampo|schampo|champ(u|oing)|sampuan|szampon|шампун|シャンプー|شامبو';
const CONDITIONER = 'conditionn?er|apres shampo|condicionador|(haar|pflege|\\b)spulung';
const LEAVE_IN = '\\bleave ?in\\b|sans rincage|sin aclarado|sem enxague';
const CO_WASH = '\\bco ?wash|cleansing conditioner';

const HAIR = anyOf(
  SHAMPOO,
  CONDITIONER,
  CO_WASH,
  '\\bleave ?in\\b|\\bhair|\\bcurl|\\bscalp|styling|\\bedge control',
  'cheveu|capill?a(ire|r)|coiff|demelant|boucles',
  '\\bhaar|\\blocken|cabell?o|capelli|\\brizos|\\bcachos|волос',
);

/** Brands that make nothing else, and whose names for things, such as "custard", say little. */
const HAIR_BRAND = anyOf(
  '\\b(mielle|aunt jackies|as i am|kinky curly|camille rose|curlsmith|devacurl|ouidad|mizani)\\b',
  '\\b(cantu|eco styler?|creme of nature|dark (and )?lovely|design essentials|activilong|secrets de loly)\\b',
);

/** Other hair than that on her head, and things with no formula. */
const NOT_HER_HAIR = anyOf(
  'hair remov|haarentfern|epila|ingrown|mascaras|curl\\w* mascara|lash|\\b(eye)?brow\\b|beard|\\bbarbe?a?\\b|\\bbart',
  '\\b(lip|body|skin|nail|fabric) conditioner|\\b(pets?|dogs?|chiens?|animaux|carpet|car)\\b|hunde',
  'accessories|hair ?(brush|tie|band|clip|pin|net|dryer)|supplement|\\bbrosses?\\b|\\bcomb\\b|curler|burste|haargummi',
);

/** The first that matches, so a "leave-in conditioner" is a leave-in and a "coconut oil shampoo" a shampoo. */
const CATEGORIES: [Category, RegExp][] = [
  ['other', /dry shampoo|shampoo?ing sec\b|(trocken|droog)shampoo|hair (dye|colou?r\b)|colora(tion|nt)/],
  ['cowash', anyOf(CO_WASH)],
  ['leave_in', anyOf(LEAVE_IN)],
  ['shampoo', /shampo.*apres shampo/],
  ['conditioner', /apres [sc]hampo/],
  ['shampoo', anyOf(SHAMPOO)],
  ['deep_conditioner', /deep condition|mask|masque|mascar(a|illa)|maschera|haarkur/],
  ['conditioner', anyOf(CONDITIONER)],
  ['other', /spray|mousse|foam|wax|wachs|\bcire\b|pomade/],
  ['other', /wash|cleansing|shower|douche|dusch|lavant|nettoyant|corps et cheveux/],
  ['gel', /gel(ee)?s?\b|jelly|custard|edge control/],
  ['cream', /cream|creme|crema\b|smoothie|souffle|butter( \d.*)?$/],
  // An oil in the middle of a name is usually a selling point rather than what the product is.
  ['oil', /hair oil|\boils?( \d.*)?$|^(huile|aceite|oleo|olio)\b|haar ?(ol|olie)\b/],
];

const categoryIn = (text: string) => CATEGORIES.find(([, pattern]) => pattern.test(text))?.[0];

/** Undefined for anything that is not a hair product. */
export function hairCategoryOf(row: ExportRow): Category | undefined {
  const name = searchable(row.product_name);
  const tags = searchable(row.categories_tags);
  const said = `${name} ${tags}`;
  if (NOT_HER_HAIR.test(said) || !(HAIR.test(said) || HAIR_BRAND.test(searchable(row.brands))))
    return undefined;
  return categoryIn(name) ?? categoryIn(tags) ?? 'other';
}
