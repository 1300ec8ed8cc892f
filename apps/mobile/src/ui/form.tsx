import {
  useController,
  useFormState,
  type Control,
  type FieldPath,
  type FieldValues,
  type PathValue,
} from 'react-hook-form';
import { Button } from './Button';
import { ChipChoice, type Option } from './Chips';
import { FieldError, type FieldProps } from './Field';
import { PickerField, type PickerFieldProps } from './PickerField';
import { TextField, type TextFieldProps } from './TextField';

interface Bound<Values extends FieldValues, Parsed, Name = FieldPath<Values>> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: Name;
}

/** A text field bound to a form, which shows its error and takes focus when it is the first one wrong. */
export function FormText<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<Values, Parsed> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface DateProps<Values extends FieldValues, Parsed>
  extends Bound<Values, Parsed>, Pick<PickerFieldProps, 'min' | 'max'> {
  /** Fields to check again when this one changes. */
  deps?: FieldPath<Values>[];
}

export function FormDate<Values extends FieldValues, Parsed>({
  control,
  name,
  deps,
  ...props
}: DateProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  return (
    <PickerField
      mode="date"
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormChoice<Values extends FieldValues, Parsed, Name extends FieldPath<Values>>({
  control,
  name,
  ...props
}: Bound<Values, Parsed, Name> & { options: readonly Option<PathValue<Values, Name>>[] }) {
  const { field } = useController({ control, name });
  return <ChipChoice value={field.value} onChange={field.onChange} {...props} />;
}

interface ButtonProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  label: string;
  variant?: 'primary' | 'danger';
  onPress: () => Promise<void>;
}

/** A form's main button, under any failure that belongs to no one field. */
export function FormButton<Values extends FieldValues, Parsed>({
  control,
  label,
  ...button
}: ButtonProps<Values, Parsed>) {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      <FieldError message={errors.root?.message} />
      <Button label={errors.root ? 'Try again' : label} busy={isSubmitting} {...button} />
    </>
  );
}
