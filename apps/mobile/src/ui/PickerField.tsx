import { formatDay, formatTimeOfDay } from '@hair/core/calendar';
import Calendar from '@lucide/icons/icons/calendar';
import Clock from '@lucide/icons/icons/clock';
import X from '@lucide/icons/icons/x';
import { IconButton } from './Button';
import { Field, useBoxStyles, type FieldProps } from './Field';
import type { PickerProps } from './host';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';

const MODES = {
  date: { icon: Calendar, format: formatDay, empty: 'Pick a date' },
  time: { icon: Clock, format: formatTimeOfDay, empty: 'Pick a time' },
};

export interface PickerFieldProps extends FieldProps, Omit<PickerProps, 'children' | 'shown'> {
  /** Makes the value optional. */
  onClear?: () => void;
}

/** A date or a time. `min` and `max` guide the picker, but a keyboard can pass them: the form still checks. */
export function PickerField({ hideLabel, hint, error, onClear, ...picker }: PickerFieldProps) {
  const { Picker } = useTheme();
  const box = useBoxStyles();
  const { icon, format, empty } = MODES[picker.mode];
  const shown = picker.value === null ? empty : format(picker.value);
  return (
    <Field label={picker.label} hideLabel={hideLabel} hint={hint} error={error}>
      <Row gap={4}>
        <Stack grow>
          <Picker {...picker} shown={shown}>
            <Row style={[box.box, Boolean(error) && box.invalid, { padding: 12 }]}>
              <Icon shape={icon} color="primary" />
              <Text color={picker.value === null ? 'quiet' : 'text'}>{shown}</Text>
            </Row>
          </Picker>
        </Stack>
        {onClear && picker.value !== null && (
          <IconButton label={`Clear ${shown}`} icon={X} color="quiet" onPress={onClear} />
        )}
      </Row>
    </Field>
  );
}
