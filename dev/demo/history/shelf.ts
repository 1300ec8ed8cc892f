import type { Day } from '@hair/core/calendar';
import { starterProducts } from '@hair/core/catalogue/starter';
import { bottleOf, newProduct, type Bottle, type Product } from '@hair/core/shelf';
import type { Random } from '../random';
import { eveningBefore, record, type DemoRecord } from './record';

const CATALOGUE = starterProducts().map((product) => bottleOf({ ...product, catalogId: product.id }));

export function catalogued(barcode: string): Bottle {
  const bottle = CATALOGUE.find((each) => each.barcode === barcode);
  if (!bottle) throw new Error(`The demo data needs ${barcode}, which the starter catalogue no longer has.`);
  return bottle;
}

/** The labels are real. Every opinion of them is invented. */
const SHELF = {
  coWash: ['0858380002141', { moisture: 4, slip: 4 }],
  clarifier: ['0010181033056', { moisture: 3, slip: 3 }],
  aloeMask: ['3600542221061', { moisture: 5, slip: 5, holyGrail: true }],
  honeyConditioner: ['0764302231059', { moisture: 4, slip: 4 }],
  shineConditioner: ['0764302290629', { moisture: 3, slip: 4 }],
  lightLeaveIn: ['0858380002196', { moisture: 5, slip: 4, holyGrail: true }],
  repairLeaveIn: ['0856017000126', { moisture: 3, slip: 3 }],
  jelly: ['0858380002066', { moisture: 4, slip: 5, hold: 5, holyGrail: true }],
  oliveGel: ['0748378001112', { moisture: 2, slip: 3, hold: 5 }],
  smoothie: ['0764302290223', { moisture: 4, slip: 3, hold: 3 }],
  custard: ['0034285696153', { moisture: 4, slip: 4, hold: 3 }],
  milk: ['0764302290247', {}],
  shineOil: ['0022796916167', { moisture: 3, slip: 5 }],
  sheaMask: ['0022796170156', { moisture: 3, slip: 4, status: 'finished' }],
  souffle: ['0854102006381', { moisture: 5, slip: 4, hold: 5, holyGrail: true, status: 'finished' }],
  curlsConditioner: ['0381519188794', { moisture: 2, slip: 4, status: 'retired' }],
  coconutConditioner: ['0022796970060', { moisture: 1, slip: 3, status: 'retired' }],
  activator: ['7898524345096', { moisture: 2, slip: 2, hold: 2, status: 'retired' }],
} satisfies Record<string, [barcode: string, opinion: Partial<Product>]>;

/** Also the id of its record. */
export type Staple = keyof typeof SHELF;

export const STAPLE_COUNT = Object.keys(SHELF).length;

/** The shelf of her latest year. */
export const staples = (today: Day): DemoRecord<'product'>[] =>
  Object.entries(SHELF).map(([id, [barcode, opinion]], index) =>
    record('product', id, {
      ...newProduct(catalogued(barcode), eveningBefore(today, 366 + index)),
      ...opinion,
    }),
  );

const REFORMULATIONS = ['Honey', 'Panthenol', 'Niacinamide', 'Squalane'];

/** What she went through in the years before, oldest first. Past the catalogue's end, labels are varied. */
export function bygones(amount: number, days: number, today: Day, random: Random): DemoRecord<'product'>[] {
  const editions = Array.from({ length: Math.ceil(amount / CATALOGUE.length) }, (_, edition) =>
    CATALOGUE.map((bottle) =>
      edition === 0
        ? bottle
        : bottleOf({
            brand: bottle.brand,
            category: bottle.category,
            name: `${bottle.name} No. ${edition + 1}`,
            ingredientText: [...REFORMULATIONS.slice(0, edition), bottle.ingredientText].join(', '),
          }),
    ),
  );
  return editions
    .flat()
    .slice(0, amount)
    .map((bottle, index) => {
      const moisture = random.rating(3.5, 1);
      return record('product', `bygone-${index}`, {
        ...newProduct(bottle, eveningBefore(today, Math.round(days - ((days - 365) * index) / amount))),
        moisture,
        slip: random.rating(moisture, 0.7),
        holyGrail: moisture === 5 && random.chance(0.4),
        status: moisture <= 2 ? 'retired' : 'finished',
      });
    });
}

/** Latest first: one with protein, one with silicone, one good for her and one that she dislikes. */
const SCANNED = ['0718334337876', '0190679004772', '3760378510408', '0605592006845'];

export const scans = (today: Day): DemoRecord<'scan'>[] =>
  SCANNED.map((barcode, index) =>
    record('scan', `scan-${index}`, {
      ...catalogued(barcode),
      source: 'barcode',
      createdAt: eveningBefore(today, 1 + 3 * index),
    }),
  );
