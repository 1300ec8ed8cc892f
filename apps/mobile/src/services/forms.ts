import { RefusedError } from '@hair/client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { useFeedback } from '../ui';
import { usePlatform } from './app';
import { describeError } from './errors';

/**
 * A schema that depends on the screen's state is given as a function, so that it is built only to check the form.
 * The component that calls this is drawn twice as it opens, so an everyday form keeps its fields in a `memo`.
 */
export const useZodForm = <Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values> | (() => z.ZodType<Parsed, Values>),
  defaultValues: DefaultValues<Values>,
) =>
  useForm<Values, unknown, Parsed>({
    resolver: (...input) => zodResolver(typeof schema === 'function' ? schema() : schema)(...input),
    defaultValues,
  });

// The return key and the button can both submit, so each form is let through once at a time.
const submitting = new WeakSet();

/**
 * The handler for a form's main button. A refusal that names a field lands under that field, and any
 * other failure in `errors.root`; her input stays either way.
 */
export const submitter =
  <Values extends FieldValues, Parsed>(
    form: UseFormReturn<Values, unknown, Parsed>,
    save: (values: Parsed) => Promise<unknown>,
  ) =>
  async (): Promise<void> => {
    if (submitting.has(form.control)) return;
    submitting.add(form.control);
    await form
      .handleSubmit(async (values) => {
        try {
          await save(values);
        } catch (error) {
          const field = error instanceof RefusedError ? error.problem.field : undefined;
          const name =
            field !== undefined && field in form.getValues() ? (field as FieldPath<Values>) : 'root';
          form.setError(name, { message: describeError(error) }, { shouldFocus: true });
        }
      })()
      .finally(() => submitting.delete(form.control));
  };

/** The fields that she changed. Saving only these keeps what another device changed while the form was open. */
export const changedFields = <Data extends object>(opened: Partial<Data>, saved: Data): Partial<Data> =>
  Object.fromEntries(
    Object.entries(saved).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(opened[field as keyof Data]),
    ),
  ) as Partial<Data>;

/** Asks before she leaves a changed form. Call the function that it returns once the form is saved. */
export function useLeaveGuard(changed: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { device } = usePlatform();
  const released = useRef(false);

  useEffect(() => (changed ? device.holdUnsaved() : undefined), [changed, device]);

  usePreventRemove(changed, ({ data }) => {
    if (released.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: 'Leave without saving?',
      message: 'What you entered here will be lost.',
      confirm: 'Leave',
      cancel: 'Keep editing',
      destructive: true,
    }).then((leave) => {
      if (leave) navigation.dispatch(data.action);
    });
  });

  return () => {
    released.current = true;
  };
}
