import * as z from 'zod';

export const BARCODE_FORMATS = ['ean-13', 'ean-8', 'upc-a', 'upc-e'] as const;
export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

/** A code as a scanner reports it. */
export interface SeenCode {
  text: string;
  format: BarcodeFormat;
}

export type ParsedBarcode = { ok: true; code: string } | { ok: false; message: string };

const SEPARATORS = /[\s\u200B-\u200F\u2010-\u2015\u202A-\u202E\u2212-]/g;
const LENGTHS = [8, 12, 13, 14];

function hasRightCheckDigit(digits: string): boolean {
  let sum = 0;
  for (let i = 0; i < digits.length; i++) sum += Number(digits[i]) * ((digits.length - i) % 2 ? 1 : 3);
  return sum % 10 === 0;
}

/** UPC-E is a UPC-A with a run of zeros left out. Its seventh digit says where they were. */
function expandUpcE(digits: string): string {
  const place = Number(digits[6]);
  const check = digits.slice(7);
  if (place <= 2) return `${digits.slice(0, 3)}${place}0000${digits.slice(3, 6)}${check}`;
  if (place <= 4) return `${digits.slice(0, place + 1)}00000${digits.slice(place + 1, 6)}${check}`;
  return `${digits.slice(0, 6)}0000${place}${check}`;
}

/**
 * What the digits can stand for, likeliest first. Eight digits are an EAN-8 or a UPC-E, and often check as both.
 * Nearly every UPC-E starts with 0, where EAN-8 has only numbers for use inside one store.
 */
function meanings(digits: string, format: BarcodeFormat | undefined): string[] {
  if (digits.length !== 8 || format === 'ean-8') return [digits];
  if (format === 'upc-e') return [expandUpcE(digits)];
  if (digits.startsWith('0')) return [expandUpcE(digits), digits];
  return digits.startsWith('1') ? [digits, expandUpcE(digits)] : [digits];
}

/**
 * Gives every spelling of a product's number one code: 13 digits, padded with zeros in front.
 * Only the number of a shipping case, a GTIN-14 that does not start with 0, keeps 14.
 */
export function parseBarcode(input: string | SeenCode): ParsedBarcode {
  const { text, format } = typeof input === 'string' ? { text: input, format: undefined } : input;
  const digits = text.normalize('NFKC').replace(SEPARATORS, '');
  if (digits === '') return { ok: false, message: 'Enter the digits under the barcode.' };
  if (/\D/.test(digits)) return { ok: false, message: 'A barcode has only digits.' };
  if (!LENGTHS.includes(digits.length)) {
    return {
      ok: false,
      message: `A barcode has 8, 12, 13 or 14 digits, counting the small ones at each end. This has ${digits.length}.`,
    };
  }
  const number = meanings(digits, format).find(hasRightCheckDigit);
  if (!number) {
    return {
      ok: false,
      message: 'The check digit at the end doesn’t match. Compare each digit with the pack.',
    };
  }
  return { ok: true, code: number.replace(/^0+/, '').padStart(13, '0') };
}

/** Takes any spelling and gives the code of `parseBarcode`. */
export const barcodeSchema = z
  .string()
  .superRefine((text, context) => {
    const parsed = parseBarcode(text);
    if (!parsed.ok) context.addIssue(parsed.message);
  })
  .overwrite((text) => {
    const parsed = parseBarcode(text);
    return parsed.ok ? parsed.code : text;
  });

/** The digits that the pack prints: 8 for EAN-8, 12 for a UPC, else all. They always parse back to `code`. */
export function formatBarcode(code: string): string {
  const shorter = [code.slice(-8), code.slice(-12)].find((digits) => {
    const parsed = parseBarcode(digits);
    return parsed.ok && parsed.code === code;
  });
  return shorter ?? code;
}
