import { editorRoutes, type UnrecognizedName } from '@hair/core/catalogue/editing';
import type { Ingredient } from '@hair/core/ingredients';
import type { Reader } from '@hair/core/labels';
import { useDeferredValue, useMemo, useState } from 'react';
import { useNav } from '../../services/navigation';
import { Button, CardChoice, Row, SearchField, Sheet, Text, TextButton, useFeedback } from '../../ui';
import { useSave } from './queries';

const MOST_CHOICES = 4;

/** A name that no search finds whole often shares a word with the right ingredient. Long words say the most. */
function likelyIngredients(reader: Reader, name: string): Ingredient[] {
  const words = [...(name.match(/[a-z]{4,}/gi) ?? [])].sort((a, b) => b.length - a.length).slice(0, 3);
  const found = [...reader.search(name, MOST_CHOICES), ...words.flatMap((word) => reader.search(word, 2))];
  return [...new Set(found)].slice(0, MOST_CHOICES);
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
