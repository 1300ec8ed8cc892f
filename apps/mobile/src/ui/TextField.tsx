import Eye from '@lucide/icons/icons/eye';
import EyeOff from '@lucide/icons/icons/eye-off';
import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { Box } from './Box';
import { IconButton } from './Button';
import { Field, useBoxStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { typeStyles } from './Text';
import { themed, useTheme } from './theme';
import { radius } from './tokens';

interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  /** More than one makes it a text area of that height. */
  lines?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** The return key moves on to another field. */
  onNext?: () => void;
  /** The return key submits. */
  onDone?: () => unknown;
}

function Input({
  lines = 1,
  leading,
  trailing,
  style,
  onNext,
  onDone,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const theme = useTheme();
  const { body } = typeStyles(theme);
  const box = useBoxStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Box style={[box.box, style, focused && box.focused]}>
      {leading}
      <TextInput
        multiline={lines > 1}
        keyboardAppearance={theme.scheme}
        placeholderTextColor={theme.colors.quiet}
        style={[body, styles.input, lines > 1 && { height: 24 + lines * 22, textAlignVertical: 'top' }]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
        {...(onDone && { enterKeyHint: 'done', onSubmitEditing: () => void onDone() })}
        {...rest}
      />
      {trailing}
    </Box>
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hideLabel, hint, error, secureTextEntry, ...input }: TextFieldProps) {
  const box = useBoxStyles();
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        style={Boolean(error) && box.invalid}
        {...(secureTextEntry && {
          secureTextEntry: !revealed,
          autoCapitalize: 'none',
          autoCorrect: false,
          trailing: (
            <IconButton
              label={revealed ? 'Hide what I typed' : 'Show what I typed'}
              icon={revealed ? EyeOff : Eye}
              color="quiet"
              onPress={() => setRevealed(!revealed)}
            />
          ),
        })}
        {...input}
      />
    </Field>
  );
}

interface SearchProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchProps) {
  const styles = useStyles();
  return (
    <Input
      aria-label={label}
      placeholder={label}
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      style={styles.search}
      leading={<Icon shape={Search} color="quiet" />}
      trailing={
        input.value !== '' && (
          <IconButton label="Clear" icon={X} color="quiet" onPress={() => input.onChangeText('')} />
        )
      }
      {...input}
    />
  );
}

const useStyles = themed(({ colors }) => ({
  // The box around the input shows focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 12,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  search: { paddingLeft: 16, borderRadius: radius.pill, borderColor: colors.soft },
}));
