import Check from '@lucide/icons/icons/check';
import { ScrollView } from 'react-native';
import { Box } from './Box';
import { Field, type FieldProps } from './Field';
import { Icon, type IconShape } from './Icon';
import { Row } from './layout';
import { Press, type PressProps } from './Press';
import { Text } from './Text';
import { themed } from './theme';
import { radius, TARGET } from './tokens';

export interface Option<T> {
  value: T;
  label: string;
}

/** Options from a table of names, in the table's order. */
export const optionsOf = <T extends string>(names: Record<T, string>): Option<T>[] =>
  Object.entries<string>(names).map(([value, label]) => ({ value: value as T, label }));

/** The list with the value added if it was missing, or else removed. */
export const toggled = <T,>(list: readonly T[], value: T): T[] =>
  list.includes(value) ? list.filter((other) => other !== value) : [...list, value];

interface ChipProps extends PressProps {
  label: string;
  selected?: boolean;
  icon?: IconShape;
}

export function Chip({ label, selected, icon, ...rest }: ChipProps) {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'text';
  const pill = [styles.pill, selected && styles.selected];
  const words = (
    <Text variant="label" color={ink} center style={!icon && pill}>
      {label}
    </Text>
  );
  return (
    <Press aria-checked={rest.role && selected} style={styles.target} {...rest}>
      {icon ? (
        <Row gap={4} style={pill}>
          <Icon shape={icon} color={ink} size={16} />
          {words}
        </Row>
      ) : (
        words
      )}
    </Press>
  );
}

interface ChoiceProps<T> extends FieldProps {
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => unknown;
  /** One line that scrolls sideways, for filters above a list. */
  scroll?: boolean;
}

/** Pick one. */
export function ChipChoice<T>({ options, value, onChange, scroll, ...field }: ChoiceProps<T>) {
  const styles = useStyles();
  const chips = (
    <Box
      role="radiogroup"
      aria-label={field.label}
      style={[styles.line, scroll ? styles.inset : styles.wrap]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Box>
  );
  return (
    <Field {...field}>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}

interface MultiProps<T> extends FieldProps {
  options: readonly Option<T>[];
  value: readonly T[];
  onChange: (value: T[]) => unknown;
}

/** Pick any. */
export function ChipMultiChoice<T>({ options, value, onChange, ...field }: MultiProps<T>) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Box role="group" aria-label={field.label} style={[styles.line, styles.wrap]}>
        {options.map((option) => {
          const selected = value.includes(option.value);
          return (
            <Chip
              key={String(option.value)}
              role="checkbox"
              label={option.label}
              selected={selected}
              icon={selected ? Check : undefined}
              onPress={() => onChange(toggled(value, option.value))}
            />
          );
        })}
      </Box>
    </Field>
  );
}

const useStyles = themed(({ colors }) => ({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', paddingVertical: 4 },
  pill: {
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: radius.pill,
    backgroundColor: colors.soft,
  },
  selected: { backgroundColor: colors.primary },
  line: { flexDirection: 'row', columnGap: 8 },
  wrap: { flexWrap: 'wrap', marginVertical: -4 },
  // Scrolls to the screen's edges, through its padding.
  bleed: { marginHorizontal: -16, marginVertical: -4 },
  inset: { paddingHorizontal: 16 },
}));
