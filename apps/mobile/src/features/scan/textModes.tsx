import { ingredientName, type Ingredient } from '@hair/core/ingredients';
import { completeEntry, lastEntry } from '@hair/core/shelf';
import { matcher, searchable } from '@hair/core/text';
import { useDeferredValue, useMemo, type RefObject } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReader } from '../../services/reader';
import { Chip } from '../../ui';
import { ListText, type Input } from '../../widgets/products/entry/ListText';
import type { ListEntry } from '../../widgets/products/entry/useListEntry';

export const PasteMode = ({ entry }: { entry: ListEntry }) => (
  <ListText
    autoFocus
    entry={entry}
    placeholder="Paste the ingredient list here"
    hint="Straight from a shop’s page is fine. We’ll find the list in it."
  />
);

interface TypingProps {
  entry: ListEntry;
  inputRef: RefObject<Input | null>;
}

export const TypeMode = (props: TypingProps) => (
  <ListText
    {...props}
    autoFocus
    lines={5}
    placeholder="Water, shea butter, glycerin…"
    hint="Keep the label’s order, with commas between. A few letters bring up names to tap."
  />
);

const LONGEST_NAME = 100;

/** Names for the ingredient that she is typing, right above the keyboard. */
export function Suggestions({ entry, inputRef }: TypingProps) {
  const reader = useReader();
  const typed = useDeferredValue(lastEntry(entry.text));
  const found = useMemo(
    () => (reader && typed !== '' && typed.length <= LONGEST_NAME ? reader.search(typed, 6) : []),
    [reader, typed],
  );
  if (found.length === 0) return null;

  // The everyday name, if that is the one she began and it reads back as the same ingredient.
  function spelling(ingredient: Ingredient) {
    const everyday = ingredientName(ingredient);
    const fits = matcher(typed)(searchable(everyday)) && reader?.find(everyday) === ingredient;
    return fits ? everyday : ingredient.inciName;
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Suggestions"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {found.map(spelling).map((name) => (
        <Chip
          key={name}
          label={name}
          onPress={() => {
            entry.setText(completeEntry(entry.text, name));
            inputRef.current?.focus();
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -16 },
  chips: { gap: 8, paddingHorizontal: 16 },
});
