import { ListText } from './ListText';
import { PhotoActions, PhotoStatus } from './photo';
import type { ListEntry } from './useListEntry';

interface Props {
  entry: ListEntry;
  /** Makes the photo the first thing to do on the screen. */
  leading?: boolean;
}

/** The ingredient list in a product's form. */
export function IngredientsField({ entry, leading }: Props) {
  const photo = (
    <>
      <PhotoStatus entry={entry} />
      <PhotoActions entry={entry} leading={leading} />
    </>
  );
  return (
    <>
      {leading && photo}
      <ListText entry={entry} lines={entry.text === '' ? 3 : 7} placeholder="Paste or type the list" />
      {!leading && photo}
      {entry.editor}
    </>
  );
}
