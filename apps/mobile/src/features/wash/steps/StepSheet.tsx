import { STEP_NAMES, typedMinutes, washSchema, type StepKind } from '@hair/core/wash';
import { Controller, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { submitter, useZodForm } from '../../../services/forms';
import { ChipChoice, FormButton, FormText, optionsOf, Sheet, TextButton, useFeedback } from '../../../ui';
import { ProductChoice } from './ProductChoice';

const schema = washSchema.shape.stepsDone.element
  .pick({ title: true, kind: true, products: true })
  .extend({ targetMinutes: typedMinutes(1) });

export type StepDraft = z.output<typeof schema>;

const BLANK: StepDraft = { title: '', kind: 'custom', targetMinutes: null, products: [] };
const KINDS = optionsOf(STEP_NAMES);

interface Props {
  /** Without one, the sheet makes a new step. */
  step?: StepDraft;
  onSave: (step: StepDraft) => unknown;
  onDelete?: () => void;
  onClose: () => void;
}

export function StepSheet({ step, onSave, onDelete, onClose }: Props) {
  const { confirm } = useFeedback();
  const form = useZodForm(schema, { ...(step ?? BLANK), targetMinutes: String(step?.targetMinutes ?? '') });
  const { control } = form;
  const { isDirty, isSubmitted } = form.formState;
  const kind = useWatch({ control, name: 'kind' });

  /** The kind names the step too, unless she has named it herself. */
  function chooseKind(next: StepKind) {
    if (['', STEP_NAMES[kind]].includes(form.getValues('title').trim())) {
      form.setValue('title', next === 'custom' ? '' : STEP_NAMES[next], { shouldValidate: isSubmitted });
    }
    form.setValue('kind', next, { shouldDirty: true });
  }

  const save = submitter(form, async (draft) => {
    await onSave(draft);
    onClose();
  });

  async function leave() {
    const question = {
      title: 'Leave this step without saving?',
      confirm: 'Leave',
      cancel: 'Keep editing',
      destructive: true,
    };
    if (!isDirty || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      title={step ? 'Edit step' : 'Add a step'}
      onClose={() => void leave()}
      footer={
        <>
          <FormButton control={control} label="Save step" onPress={save} />
          {onDelete && <TextButton label="Delete step" color="avoid" onPress={onDelete} />}
        </>
      }
    >
      <ChipChoice hideLabel label="Kind of step" options={KINDS} value={kind} onChange={chooseKind} />
      <FormText control={control} name="title" label="Step name" placeholder="Detangle" onDone={save} />
      <FormText
        control={control}
        name="targetMinutes"
        label="Target minutes"
        hint="Optional. We’ll tell you when time’s up."
        inputMode="numeric"
        onDone={save}
      />
      <Controller
        control={control}
        name="products"
        render={({ field }) => <ProductChoice kind={kind} value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
