import Check from '@lucide/icons/icons/check';
import { Box } from './Box';
import { RowText, useCardStyles, type RowWords } from './Card';
import type { Option } from './Chips';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Press, type PressProps } from './Press';
import { themed } from './theme';

export function CheckMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <Box style={[styles.mark, checked && styles.on]}>
      {checked && <Icon shape={Check} color="onPrimary" size={16} />}
    </Box>
  );
}

/** A card that can be chosen, for choices that need a drawing or a sentence. */
export function ChoiceCard({ selected, role = 'radio', style, ...rest }: PressProps & { selected: boolean }) {
  const { card } = useCardStyles();
  const styles = useStyles();
  return (
    <Press role={role} aria-checked={selected} style={[card, selected && styles.chosen, style]} {...rest} />
  );
}

interface CardChoiceProps<T extends string> extends FieldProps {
  options: readonly Option<T>[];
  details?: Record<T, string>;
  value: T | undefined;
  onChange: (value: T) => unknown;
}

/** Pick one, each option with a line of explanation. */
export function CardChoice<T extends string>({
  options,
  details,
  value,
  onChange,
  ...field
}: CardChoiceProps<T>) {
  return (
    <Field {...field}>
      <Stack role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <ChoiceCard
            key={option.value}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          >
            <Row>
              <RowText title={option.label} detail={details?.[option.value]} />
              <CheckMark checked={option.value === value} />
            </Row>
          </ChoiceCard>
        ))}
      </Stack>
    </Field>
  );
}

interface ToggleProps extends RowWords {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function CheckRow({ value, onChange, ...words }: ToggleProps) {
  const { row } = useCardStyles();
  return (
    <Press role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={row}>
      <CheckMark checked={value} />
      <RowText {...words} />
    </Press>
  );
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...words }: ToggleProps) {
  const { row } = useCardStyles();
  const styles = useStyles();
  return (
    <Press role="switch" aria-checked={value} onPress={() => onChange(!value)} style={row}>
      <RowText {...words} />
      <Box style={[styles.track, value && styles.on]}>
        <Box style={[styles.thumb, value && styles.thumbOn]} />
      </Box>
    </Press>
  );
}

const useStyles = themed(({ colors }) => ({
  mark: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.quiet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  on: { borderColor: colors.primary, backgroundColor: colors.primary },
  chosen: {
    borderColor: colors.primary,
    backgroundColor: colors.soft,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  track: {
    width: 52,
    height: 32,
    padding: 4,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.quiet,
    justifyContent: 'center',
  },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.quiet },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
}));
