import { FAMILY_NAMES, ingredientName } from '@hair/core/ingredients';
import X from '@lucide/icons/icons/x';
import Plus from '@lucide/icons/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { useReader } from '../../services/reader';
import {
  Chip,
  ChipMultiChoice,
  Field,
  Icon,
  ListRow,
  Loading,
  optionsOf,
  Row,
  RowGroup,
  SearchField,
  Stack,
  toggled,
} from '../../ui';
import type { AnswerProps } from './answers';

const union = (list: readonly string[], more: readonly string[]) => [...new Set([...list, ...more])];
const ADD = <Icon shape={Plus} color="accent" />;

export function DislikesAnswer({ answers, onChange }: AnswerProps) {
  const { dislikedIngredientIds: ids, dislikedWords: words, dislikedFamilies } = answers;
  const reader = useReader();
  const [query, setQuery] = useState('');
  const typed = query.trim();
  const sought = useDeferredValue(typed);
  const found = useMemo(() => (sought && reader ? reader.search(sought, 5) : []), [reader, sought]);

  function add(moreIds: string[], moreWords: string[] = []) {
    setQuery('');
    return onChange({ dislikedIngredientIds: union(ids, moreIds), dislikedWords: union(words, moreWords) });
  }

  // She may type several at once. A known name becomes its ingredient, so its other names are watched too.
  function addTyped() {
    const names = typed
      .toLowerCase()
      .split(/;|,(?!\d)/)
      .map((name) => name.trim())
      .filter(Boolean);
    return add(
      names.flatMap((name) => reader?.find(name)?.id ?? []),
      names.filter((name) => !reader?.find(name)),
    );
  }

  const listed = [
    ...ids.map((id) => {
      const ingredient = reader?.ingredient(id);
      return {
        name: ingredient ? ingredientName(ingredient) : id,
        without: { dislikedIngredientIds: toggled(ids, id) },
      };
    }),
    ...words.map((word) => ({ name: `“${word}”`, without: { dislikedWords: toggled(words, word) } })),
  ];

  if (!reader) return <Loading />;
  return (
    <Stack gap={16}>
      <SearchField label="Search ingredients" value={query} onChangeText={setQuery} onDone={addTyped} />
      {typed !== '' && (
        <RowGroup>
          {found.map((ingredient) => (
            <ListRow
              key={ingredient.id}
              title={ingredientName(ingredient)}
              detail={ingredient.everydayName ? ingredient.inciName : undefined}
              trailing={ADD}
              onPress={() => add([ingredient.id])}
            />
          ))}
          {!reader.find(typed) && (
            <ListRow
              title={`Watch for “${typed}”`}
              detail="In any ingredient’s name"
              trailing={ADD}
              onPress={addTyped}
            />
          )}
        </RowGroup>
      )}
      {listed.length > 0 && (
        <Field label="Your list">
          <Row wrap gap={0} style={{ columnGap: 8 }}>
            {listed.map(({ name, without }) => (
              <Chip
                key={name}
                selected
                label={name}
                aria-label={`Remove ${name}`}
                icon={X}
                onPress={() => onChange(without)}
              />
            ))}
          </Row>
        </Field>
      )}
      <ChipMultiChoice
        label="Or a whole family"
        options={optionsOf(FAMILY_NAMES)}
        value={dislikedFamilies}
        onChange={(families) => onChange({ dislikedFamilies: families })}
      />
    </Stack>
  );
}
