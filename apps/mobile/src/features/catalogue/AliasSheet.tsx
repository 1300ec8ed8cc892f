import { editorRoutes, type UnrecognizedName } from '@hair/core/catalogue/editing';
import type { Ingredient } from '@hair/core/ingredients';
import type { Reader } from '@hair/core/labels';
import { searchable } from '@hair/core/text';
import { useDeferredValue, useMemo, useState } from 'react';
import { useNav } from '../../services/navigation';
import { Button, CardChoice, Row, SearchField, Sheet, Text, TextButton, useFeedback } from '../../ui';
import { useSave } from './queries';

const MOST_CHOICES = 4;

/** Searches for the whole name, then for it without each word in turn, then for each word alone. */
function likelyIngredients(reader: Reader, name: string): Ingredient[] {
  const words = searchable(name).split(' ').slice(0, 5);
  const found = new Set<Ingredient>();
  for (const query of [
    name,
    ...words.map((word) => words.filter((other) => other !== word).join(' ')),
    ...words,
  ]) {
    if (found.size >= MOST_CHOICES) break;
    for (const ingredient of reader.search(query, 1)) found.add(ingredient);
  }
  return [...found];
}

interface Props {
  unrecognized: UnrecognizedName;
  reader: Reader;
  onClose: () => void;
}

export function AliasSheet({ unrecognized: { name, example }, reader, onClose }: Props) {
  const nav = useNav();
  const save = useSave();
  const { toast } = useFeedback();
  const [search, setSearch] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const sought = useDeferredValue(search.trim());
  const choices = useMemo(
    () => (sought ? reader.search(sought, MOST_CHOICES) : likelyIngredients(reader, name)),
    [reader, sought, name],
  );
  const chosen = choices.find(({ id }) => id === chosenId);

  async function addAlias({ id, inciName }: Ingredient) {
    await save(editorRoutes.saveIngredient, { params: { id }, body: { addAliases: [name] } });
    onClose();
    toast(`“${name}” now reads as ${inciName}`, {
      label: 'Undo',
      onPress: () => save(editorRoutes.saveIngredient, { params: { id }, body: { removeAliases: [name] } }),
    });
  }

  const leaveFor = (navigate: () => void) => () => {
    onClose();
    navigate();
  };

  return (
    <Sheet
      title={`What is “${name}”?`}
      onClose={onClose}
      footer={
        <>
          <Button label="Save as an alias" disabled={!chosen} onPress={() => chosen && addAlias(chosen)} />
          <Row wrap spread gap={0}>
            <TextButton
              label="It’s a new ingredient"
              onPress={leaveFor(() => nav.navigate('CatalogueIngredient', { name }))}
            />
            <TextButton
              label="See it on a label"
              onPress={leaveFor(() => nav.navigate('CatalogueProduct', { id: example.id }))}
            />
          </Row>
        </>
      }
    >
      <SearchField label="Search ingredients" value={search} onChangeText={setSearch} />
      {choices.length > 0 ? (
        <CardChoice
          label={sought ? 'Matches' : 'It might be'}
          options={choices.map(({ id, inciName }) => ({ value: id, label: inciName }))}
          details={Object.fromEntries(choices.map(({ id, everydayName }) => [id, everydayName ?? '']))}
          value={chosenId}
          onChange={setChosenId}
        />
      ) : (
        <Text color="quiet">Nothing close is on the list. Try searching for another of its names.</Text>
      )}
    </Sheet>
  );
}
