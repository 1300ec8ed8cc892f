import type { Control } from 'react-hook-form';
import { ListText } from './ListText';
import { PhotoActions, PhotoStatus } from './photo';
import { useListEntry, type ListValues } from './useListEntry';

interface Props<Values extends ListValues> {
  control: Control<Values, unknown, Values>;
  /** Makes the photo the first thing to do on the screen. */
  leading?: boolean;
}

/** The ingredient list in a product's form. */
export function IngredientsField<Values extends ListValues>({ control, leading }: Props<Values>) {
  const entry = useListEntry(control);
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
