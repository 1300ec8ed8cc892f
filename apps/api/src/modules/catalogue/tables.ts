import type { CatalogProduct } from '@hair/core/catalogue';
import type { CatalogStatus } from '@hair/core/catalogue/editing';
import type { Ingredient } from '@hair/core/ingredients';
import type { Generated } from 'kysely';

export interface CatalogueTables {
  catalogProducts: CatalogProduct & {
    searchText: string;
    /** The names on its list that the reader did not know. Null when the list has to be read again. */
    unrecognized: string[] | null;
    status: CatalogStatus;
    /** An editor or the starter file settled it, so an import leaves it alone. */
    curated: Generated<boolean>;
    submittedBy: string | null;
    createdAt: Generated<Date>;
    /** Null until it is first approved, which keeps submissions from ever reaching devices. */
    seq: number | null;
  };
  /** Editors' corrections and additions, which override the list in the app by id. */
  ingredients: Ingredient & { seq: number };
  catalogRevisions: { seq: Generated<number>; id: Generated<string> };
}

export const FACT_COLUMNS = ['barcode', 'name', 'brand', 'category', 'ingredientText'] as const;
export const PRODUCT_COLUMNS = ['id', 'source', ...FACT_COLUMNS] as const;
