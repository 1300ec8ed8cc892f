import X from '@lucide/icons/icons/x';
import type { ComponentRef, RefObject } from 'react';
import { useFormState } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { Row, Stack, TARGET, Text, TextButton, TextField, useFeedback } from '../../../ui';
import type { TextFieldProps } from '../../../ui/TextField';
import type { ListEntry } from './useListEntry';

export type Input = ComponentRef<typeof TextInput>;

interface Props extends Pick<TextFieldProps, 'hint' | 'placeholder' | 'autoFocus' | 'lines'> {
  entry: ListEntry;
  inputRef?: RefObject<Input | null>;
}

export function ListText({ entry, inputRef, lines = 9, ...field }: Props) {
  const { text, setText, control, attach, reading } = entry;
  const { errors } = useFormState({ control, name: 'ingredientText' });
  const { toast } = useFeedback();

  function clear() {
    setText('');
    toast('List cleared', { label: 'Undo', onPress: () => setText(text) });
  }

  return (
    <Stack gap={0}>
      <Row spread gap={0} style={{ minHeight: TARGET, marginTop: -8 }}>
        <Text variant="label">Ingredients</Text>
        {text !== '' && !reading && <TextButton label="Clear" icon={X} onPress={clear} />}
      </Row>
      <TextField
        hideLabel
        label="Ingredients"
        ref={(input) => {
          attach(input);
          if (inputRef) inputRef.current = input;
        }}
        value={text}
        onChangeText={setText}
        error={errors.ingredientText?.message}
        readOnly={reading}
        lines={lines}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        {...field}
      />
    </Stack>
  );
}
