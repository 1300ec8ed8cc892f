import { useController, useFormState, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Button } from './Button';
import { FieldError } from './Field';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A text field bound to a form, which shows its error and takes focus when it is the first one wrong. */
export function FormText<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Props<Values, Parsed>) {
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
