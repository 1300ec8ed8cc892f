import type { Family, Ingredient, Tag } from '../ingredients';

export interface LabelItem {
  /** From 1. Members of a blend share the position of their printed entry. */
  position: number;
  /** As printed, on one line. Her corrections are keyed by it. */
  text: string;
  ingredient: Ingredient | null;
  tags: readonly Tag[];
  families: readonly Family[];
  /** A `guess` shows as "read as …". A `class` has no ingredient, only the tags that its name implies. */
  match: 'exact' | 'guess' | 'class' | 'corrected' | 'unknown';
}

export interface Label {
  items: LabelItem[];
}
