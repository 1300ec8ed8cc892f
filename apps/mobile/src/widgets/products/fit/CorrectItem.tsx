import { itemName } from '@hair/core/fit';
import { ingredientName } from '@hair/core/ingredients';
import type { LabelItem } from '@hair/core/labels';
import { withCorrection, type Correction } from '@hair/core/shelf';
import { searchable } from '@hair/core/text';
import { useDeferredValue, useMemo, useState } from 'react';
import { useReader } from '../../../services/reader';
import { Button, Field, ListRow, Row, RowGroup, SearchField } from '../../../ui';

export interface Correcting {
  corrections: readonly Correction[];
  onCorrect: (corrections: Correction[]) => Promise<void>;
}

/** The start of each word, which a typo or a misread letter has most likely spared. */
const stemsOf = (text: string) => searchable(text).replace(/(\S{3})\S+/g, '$1');

/** Lets her say what a guessed or unknown item really is. */
export function CorrectItem({
  item,
  corrections,
  onCorrect,
  onDone,
}: Correcting & { item: LabelItem; onDone: () => void }) {
  const reader = useReader();
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(query.trim() || (item.ingredient ? '' : stemsOf(item.text)), '');
  const found = useMemo(() => (sought && reader ? reader.search(sought, 4) : []), [reader, sought]);

  function correct(ingredientId: string | null | undefined) {
    onDone();
    return onCorrect(withCorrection(corrections, item.text, ingredientId));
  }
  const answer = (label: string, ingredientId: string | null | undefined) => (
    <Button label={label} variant="soft" size="small" grow onPress={() => correct(ingredientId)} />
  );

  return (
    <>
      {item.match === 'guess' && (
        <Field label={`We read this as ${itemName(item)}. Is that right?`}>
          <Row wrap gap={8}>
            {answer('Yes, that’s it', item.ingredient?.id)}
            {answer('No, it isn’t', null)}
          </Row>
        </Field>
      )}
      {corrections.some(({ text }) => text === item.text) && (
        <Row>{answer('Undo my correction', undefined)}</Row>
      )}
      <Field
        label={item.ingredient ? 'Or pick another' : 'Misspelled or misread? Pick the right one'}
        hint={
          query.trim() && found.length === 0 ? 'Nothing by that name. Try its first few letters.' : undefined
        }
      >
        <SearchField label="Search ingredients" value={query} onChangeText={setQuery} />
      </Field>
      {found.length > 0 && (
        <RowGroup>
          {found.map((ingredient) => (
            <ListRow
              key={ingredient.id}
              title={ingredientName(ingredient)}
              detail={ingredient.everydayName ? ingredient.inciName : undefined}
              onPress={() => correct(ingredient.id)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
