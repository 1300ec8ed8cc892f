import { parseBarcode } from '@hair/core/barcodes';
import { openBeautyFactsProduct, productFactsSchema, type CatalogProduct } from '@hair/core/catalogue';
import type { Reader } from '@hair/core/labels';
import { MAX_LABEL_LENGTH, type Category } from '@hair/core/shelf';
import { hairCategoryOf } from './category';
import type { ExportRow } from './exportFile';

export type Unusable = 'malformed' | 'notHair' | 'badBarcode' | 'noName';

/** Numbers that any shop may give out for itself, and that Open Beauty Facts gives to products with no barcode. */
const NOT_UNIQUE = /^(2|02|04)\d/;

/** In anything else, a list of nothing but oils and butters was copied from the front of the pack. */
const MAY_BE_ONLY_OILS: readonly Category[] = ['oil', 'cream', 'other'];

/** A verdict on a scrap of a list, or on a photo that was badly read, would be worse than none. */
function isUsableList(reader: Reader, text: string, category: Category): boolean {
  if (text.length > MAX_LABEL_LENGTH) return false;
  const { items } = reader.read(text);
  const named = items.filter((item) => item.ingredient).length;
  const onlyOils = items.every((item) => item.tags.includes('emollient'));
  if (onlyOils && !MAY_BE_ONLY_OILS.includes(category)) return false;
  return named >= (onlyOils && category === 'oil' ? 1 : 5) && named >= 0.7 * items.length;
}

export function convert(reader: Reader, row: ExportRow | null): CatalogProduct | Unusable {
  if (!row) return 'malformed';
  const category = hairCategoryOf(row);
  if (!category) return 'notHair';
  const barcode = parseBarcode(row.code);
  if (!barcode.ok || NOT_UNIQUE.test(barcode.code)) return 'badBarcode';
  // What is left of a letter in a file that was not saved as UTF-8.
  if (`${row.product_name}${row.brands}`.includes('\uFFFD')) return 'malformed';

  const { data } = productFactsSchema.safeParse({
    barcode: barcode.code,
    name: row.product_name,
    // Often the company, the brand and the range, in any order.
    brand: row.brands.split(/ ?, ?/).slice(0, 2).join(', ').slice(0, 120),
    category,
    ingredientText: isUsableList(reader, row.ingredients_text, category) ? row.ingredients_text : '',
  });
  return data ? openBeautyFactsProduct({ ...data, barcode: barcode.code }) : 'noName';
}
