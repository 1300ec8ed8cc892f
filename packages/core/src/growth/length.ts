import * as z from 'zod';
import { lengthCmSchema, type Unit } from './schema';

const CM_PER: Record<Unit, number> = { cm: 1, in: 2.54 };

// An amount is a decimal ("8.5", "8,5") or has a fraction ("8 1/2", "1/2"). A unit may follow.
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[\s-]+)?(\d+) ?[/⁄] ?(\d+)$/;
const UNIT = /\s*(?:(cms?|centimet(?:er|re)s?)|(in|ins|inch|inches|["”“]|''|′′))\.?$/;

function amountOf(typed: string): number | undefined {
  if (DECIMAL.test(typed)) return Number(typed.replace(',', '.'));
  const [, whole = '0', top, bottom] = FRACTION.exec(typed) ?? [];
  const part = Number(top) / Number(bottom);
  // "81/2" is more likely 8 1/2 than 40.5, so it is not guessed at.
  return part < 1 ? Number(whole) + part : undefined;
}

/** A length as she types it, in cm, or null if she left it out. A unit that she types wins over `unit`. */
export const typedLength = (unit: Unit) =>
  z
    .string()
    .transform((text, context) => {
      const typed = text
        .replace(/[¼-¾⅐-⅞]/g, ' $&')
        .normalize('NFKC')
        .toLowerCase()
        .trim();
      if (typed === '') return null;
      const [, cm, inches] = UNIT.exec(typed) ?? [];
      const amount = amountOf(typed.replace(UNIT, ''));
      if (amount === undefined) {
        context.addIssue({ code: 'custom', message: 'Enter a length above 0, like 8.5 or 8 1/2.' });
        return null;
      }
      const typedUnit = inches ? 'in' : unit;
      return Number((amount * CM_PER[cm ? 'cm' : typedUnit]).toFixed(6));
    })
    .pipe(lengthCmSchema.nullable());

/** The number that she typed, if she typed it in this unit, and otherwise the nearest tenth. */
export function lengthIn(cm: number, unit: Unit): number {
  const amount = cm / CM_PER[unit];
  const typed = Number(amount.toFixed(unit === 'in' ? 3 : 2));
  return Math.abs(typed - amount) < 1e-6 ? typed : Number(amount.toFixed(1));
}

export const formatLength = (cm: number, unit: Unit): string => `${lengthIn(cm, unit)} ${unit}`;

/** "+3 cm", "−0.5 in" or "No change". */
export function formatChange(cm: number, unit: Unit): string {
  if (lengthIn(cm, unit) === 0) return 'No change';
  return `${cm > 0 ? '+' : '−'}${formatLength(Math.abs(cm), unit)}`;
}
