import type { Family, Tag } from '../ingredients';
import { wordsOf } from './key';

export interface Traits {
  tags: Tag[];
  families: Family[];
}

interface ChemicalClass {
  tag?: Tag;
  family?: Family;
  /** Tried on the name's words in lower case, with single spaces between them. */
  is: RegExp;
  except?: RegExp;
}

const SILICONE =
  /meth[aeil1]con|s[il1]loxan|s[il1]loxy|silicon[ea]|silsesquioxan|dimeticon|oxytrimethylsilane/;
const EVAPORATES =
  /^(?:(?:\w{4,6}methyl ?)?cyclo ?(?:tri|tetra|penta|hexa|hepta|poly)? ?(?:siloxane|methicone)|(?:(?:hexam|octam)?ethyl ?)?(?:di|tri)siloxane|methyl trimethicone)(?: d?\d)?$/;
const DISSOLVES = /peg ?(?:ppg ?)?(?:[89]|[1-9]\d)|copolyol/;

/** What a name says about itself. The reference list is tagged by the same rules, and a test holds it to them. */
const CLASSES: readonly ChemicalClass[] = [
  { tag: 'protein', is: /prot(?:e[il1]|ie)n/, except: /proteinase|protein (?:amino acid|peptide)s?$/ },
  {
    tag: 'protein',
    is: /(?:k|qu)eratin|coll?agen|elastin|fibronectin|spongin|sericin|fibroin|casein|gelatine?\b|album[ei]n|gluten|globulin|conchiolin|\b(?:zein|whey|serica)\b|(?:^|ed ?)silk\b|\bsilk(?:$| powder| extract)/,
    except:
      /(?:am|arn)[il1]n[o0](?: ?ac|$)|acids$|peptide|(?:keratin|collagen)ase|(?:corn|mays|oat) silk|silk tree/,
  },
  {
    // These are sold as proteins, though their names don't say so.
    tag: 'protein',
    is: /hydroly[sz]ed (?:quinoa|oats?|wheat|soy|rice|pea|lupine|actin|egg(?: shell membrane)?|milk|yeast|(?:adansonia digitata|baobab|cicer) (?:seed )?extract)(?: flour)?$/,
  },
  { family: 'silicones', is: SILICONE },
  { tag: 'buildup_silicone', is: SILICONE, except: new RegExp(`${EVAPORATES.source}|${DISSOLVES.source}`) },
  {
    tag: 'drying_alcohol',
    is: /\b(?:s ?da?|denat) alcohol\b|^alcohol (?:denat|sda?\b|\d)|\bdenatured (?:ethyl )?(?:alcohol|ethanol)/,
  },
  {
    tag: 'clarifying',
    family: 'sulfates',
    is: /(?:lauryl|myristyl|decyl|capryl|octyl|ethylhexyl|oleyl|alkyl|coco|cocoyl|tallow|palm kernel|(?:eth|oxynol)(?: \d+)?) ?sulfate/,
    except: /ium (?:ethyl|methyl|m?eth)o? ?sulfate/,
  },
  {
    tag: 'clarifying',
    family: 'sulfates',
    is: /(?:sodium|ammonium|[dmt]ea) (?:cet|cetear|stear|lauryl ether )(?:yl )?sulfate/,
  },
  { tag: 'clarifying', is: /(?:olefine?|(?:decyl|alkyl) ?benzene|alkyl(?: sec)?|alkane) ?sulfonate/ },
  { tag: 'hold', is: /\bpvp\b|\bvp\b.{0,80}polymer/ },
  { family: 'parabens', is: /paraben/ },
  {
    family: 'coconut',
    is: /cocos nucifera|coconut/,
    except:
      /coconut (?:(?:oil )?fatty|acid|alcohol|alkane|ether|derived|based)|(?:from|of) coconut| coconut$/,
  },
  { family: 'shea', is: /butyrospermum|vitellaria|\bshea\b/, except: /amidopropyl|ampho/ },
  { family: 'mineral_oil', is: /petrolatum|mineral oil|paraffinum/ },
  { family: 'waxes', is: /wax\b|\bcera\b/, except: /emulsifying/ },
  { family: 'fragrance', is: /\b(?:fragrance|parfum|perfume)/ },
];

const ANY_CLASS = new RegExp(CLASSES.map(({ is }) => is.source).join('|'));
const STANDS_IN = /silicone (?:alternative|substitute|replacement)/;

export function classify(name: string): Traits {
  const words = wordsOf(name).join(' ');
  const traits: Traits = { tags: [], families: [] };
  if (!ANY_CLASS.test(words) || STANDS_IN.test(words)) return traits;
  for (const { tag, family, is, except } of CLASSES) {
    if (!is.test(words) || except?.test(words)) continue;
    if (tag && !traits.tags.includes(tag)) traits.tags.push(tag);
    if (family && !traits.families.includes(family)) traits.families.push(family);
  }
  return traits;
}

export const hasClass = (name: string): boolean => classify(name).tags.length > 0;
