import type { Category } from '../../shelf/schema';
import { openBeautyFactsProduct } from '../openBeautyFacts';
import type { CatalogProduct } from '../product';
import { PRODUCTS } from './products';

/** The products that every device and every new server begins with. */
export const starterProducts = (): CatalogProduct[] =>
  PRODUCTS.trim()
    .split('\n')
    .map((line) => {
      const [barcode = '', brand = '', name = '', category, ingredientText = ''] = line.split('|');
      return openBeautyFactsProduct({ barcode, brand, name, category: category as Category, ingredientText });
    });
