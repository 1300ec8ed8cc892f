import type { Tag } from '../ingredients';
import type { Label } from '../labels';
import type { Category, Product } from './schema';

export const MIN_REPORT_PRODUCTS = 2;
const MIN_PRODUCTS_FOR_HOLD = 3;
const PROTEIN_CREEP_PERCENT = 60;
const GOOD_HOLD_RATING = 4;

/** The entries that make up most of a bottle. */
export const LEADING_POSITIONS = 5;

/** In anything else a cleanser is only there to keep the formula mixed. */
const MAY_CLARIFY: readonly Category[] = ['shampoo', 'cowash', 'other'];

export const mayClarify = ({ category }: Pick<Product, 'category'>): boolean =>
  MAY_CLARIFY.includes(category);

const has = (label: Label, tag: Tag, within = Infinity) =>
  label.items.some(({ tags, position }) => position <= within && tags.includes(tag));

export const clarifies = (product: Product, label: Label): boolean =>
  mayClarify(product) && has(label, 'clarifying');

export const TRAITS = ['moisture', 'protein', 'hold', 'buildup', 'clarifying'] as const;
export type Trait = (typeof TRAITS)[number];

/** Enough of the list is known to say whether it has protein. */
const isReadable = (label: Label) =>
  has(label, 'protein') ||
  (label.items.length > 0 && label.items.filter((item) => item.ingredient).length >= label.items.length / 2);

export type FindingCode = 'protein_creep' | 'no_hold' | 'no_clarifier';

export interface ShelfReport<P> {
  inUse: P[];
  /** Those with no list, or one that is mostly unrecognized. */
  unreadable: P[];
  /** The products that bring each thing to her hair. */
  balance: Record<Trait, P[]>;
  findings: { code: FindingCode; products: P[] }[];
}

/** Patterns across the products in use, or null while there are too few to have one. */
export function shelfReport<P extends Product>(
  products: readonly P[],
  labelOf: (product: P) => Label,
): ShelfReport<P> | null {
  const inUse = products.filter(({ status }) => status === 'in_use');
  if (inUse.length < MIN_REPORT_PRODUCTS) return null;

  const those = (test: (product: P, label: Label) => boolean) =>
    inUse.filter((product) => test(product, labelOf(product)));

  const unreadable = those((_product, label) => !isReadable(label));
  const balance = {
    moisture: those(
      (product, label) => has(label, 'moisture', LEADING_POSITIONS) && !clarifies(product, label),
    ),
    protein: those((_product, label) => has(label, 'protein')),
    hold: those(
      ({ category, hold }, label) =>
        category === 'gel' || (hold ?? 0) >= GOOD_HOLD_RATING || has(label, 'hold'),
    ),
    buildup: those((_product, label) => has(label, 'buildup_silicone')),
    clarifying: those(clarifies),
  };

  const { protein, hold, buildup, clarifying } = balance;
  const readable = inUse.length - unreadable.length;
  const findings: ShelfReport<P>['findings'] = [];
  if (readable > 0 && protein.length * 100 >= readable * PROTEIN_CREEP_PERCENT) {
    findings.push({ code: 'protein_creep', products: protein });
  }
  if (inUse.length >= MIN_PRODUCTS_FOR_HOLD && hold.length === 0) {
    findings.push({ code: 'no_hold', products: inUse });
  }
  if (buildup.length > 0 && clarifying.length === 0) {
    findings.push({ code: 'no_clarifier', products: buildup });
  }
  return { inUse, unreadable, balance, findings };
}
