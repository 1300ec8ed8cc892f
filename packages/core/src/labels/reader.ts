import type { Ingredient } from '../ingredients';
import { atOnce, type Steps } from '../slices';
import { type Correction, MAX_LABEL_LENGTH } from '../shelf/schema';
import { classify } from './classes';
import { buildGuesser } from './guess';
import { keyOf } from './key';
import type { Label, LabelItem } from './label';
import { isNamed, type Member } from './members';
import { createPartReader } from './parts';
import { listIn } from './prose';
import { buildReference } from './reference';
import { createSearch } from './search';
import { withoutDisclaimers } from './words';

export interface Reader {
  /** Throws a RangeError, worded for her, past MAX_LABEL_LENGTH. */
  read: (text: string, corrections?: readonly Correction[]) => Label;
  /** The ingredient list alone, out of all the text in a photo, for her to check and edit. */
  tidy: (text: string) => string;
  ingredient: (id: string) => Ingredient | undefined;
  /** Type-ahead by any name, commonest first. */
  search: (query: string, limit: number) => Ingredient[];
  /** The ingredient that has exactly this name or alias, case and punctuation aside. */
  find: (name: string) => Ingredient | undefined;
  /** The rough share of hair labels that hold it, above 0 and up to 1. */
  share: (id: string) => number;
}

/** A correction can't hold more. */
const LONGEST_ITEM = 500;

const onOneLine = (text: string) => (text.includes('\n') ? text.replace(/\n+/g, ' ') : text).trim();

/** `edits` are editors' corrections and additions, which override the list by id. */
export const createReader = (edits: readonly Ingredient[] = []): Reader => atOnce(buildReader(edits));

export function* buildReader(edits: readonly Ingredient[]): Steps<Reader> {
  const reference = yield* buildReference(edits);
  const { byId, byKey, looseKeys, share } = reference;
  const partsOf = createPartReader(reference, yield* buildGuesser(reference));

  function itemOf(
    { text: printed, named }: Member,
    position: number,
    corrected: Map<string, string | null>,
  ): LabelItem {
    const text = onOneLine(printed).slice(0, LONGEST_ITEM);
    const correction = corrected.size > 0 ? corrected.get(keyOf(text)) : undefined;
    const chosen = correction ? byId.get(correction) : undefined;
    const ingredient = chosen ?? (correction === null ? undefined : named?.ingredient);
    if (ingredient) {
      const match = chosen ? 'corrected' : named?.isGuess ? 'guess' : 'exact';
      return { position, text, ingredient, tags: ingredient.tags, families: ingredient.families, match };
    }
    const { tags, families } = classify(withoutDisclaimers(printed));
    return {
      position,
      text,
      ingredient: null,
      tags,
      families,
      match: tags.length + families.length > 0 ? 'class' : 'unknown',
    };
  }

  return {
    read(text, corrections = []) {
      if (text.length > MAX_LABEL_LENGTH) {
        const most = MAX_LABEL_LENGTH.toLocaleString('en-US');
        throw new RangeError(`That’s more than ${most} characters. Keep just the ingredient list.`);
      }
      const corrected = new Map(corrections.map((each) => [keyOf(each.text), each.ingredientId]));
      const items: LabelItem[] = [];
      listIn(partsOf(text)).forEach(({ members }, index) => {
        members.forEach((member) => items.push(itemOf(member, index + 1, corrected)));
      });
      return { items };
    },
    tidy(text) {
      const parts = text.length > MAX_LABEL_LENGTH ? [] : listIn(partsOf(text));
      return parts.some(isNamed) ? parts.map((part) => onOneLine(part.text)).join(', ') : text.trim();
    },
    ingredient: (id) => byId.get(id),
    search: createSearch(reference),
    find: (name) => (looseKeys.has(keyOf(name)) ? undefined : byKey.get(keyOf(name))),
    share,
  };
}
