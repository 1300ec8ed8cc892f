import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import { IconButton } from './Button';
import { Field, useBoxStyles, type FieldProps } from './Field';
import { Row } from './layout';
import { Text } from './Text';

interface Props extends FieldProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  format: (value: number) => string;
  onChange: (value: number) => unknown;
}

export function Stepper({ value, min, max, step = 1, format, onChange, ...field }: Props) {
  const { box } = useBoxStyles();
  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label} spread style={[box, { paddingHorizontal: 4 }]}>
        <IconButton
          label={`${field.label}: less`}
          icon={Minus}
          color="primary"
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="strong" center aria-live="polite">
          {format(value)}
        </Text>
        <IconButton
          label={`${field.label}: more`}
          icon={Plus}
          color="primary"
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Field>
  );
}
