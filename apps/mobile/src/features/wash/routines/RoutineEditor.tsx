import { newId } from '@hair/client';
import { MAX_STEPS, namedProducts, routineSchema, type Routine } from '@hair/core/wash';
import Plus from '@lucide/icons/icons/plus';
import { useDeferredValue, useState } from 'react';
import { Controller, useController } from 'react-hook-form';
import { submitter, useLeaveGuard, useZodForm } from '../../../services/forms';
import { lazy, useLazy } from '../../../services/lazy';
import { useRecords } from '../../../services/records';
import {
  Button,
  FieldError,
  FormButton,
  FormText,
  Loading,
  Section,
  Stack,
  Text,
  TextButton,
  useFeedback,
  useGoBack,
} from '../../../ui';
import { ScreenBody, ScreenFrame } from '../../../ui/Screen';
import { IntervalField } from '../IntervalField';
import { StepSheet, type StepDraft } from '../steps/StepSheet';
import { StepCard } from './StepCard';

/** Dragging needs Reanimated, which is too heavy to load with the screens. */
const dragging = lazy(() => import('./DraggableSteps'));

type Step = Routine['steps'][number];

interface Props {
  title: string;
  opened: Routine;
  onSave: (routine: Routine) => Promise<unknown>;
  onDelete?: () => Promise<void>;
}

export function RoutineEditor({ title, opened, onSave, onDelete }: Props) {
  const goBack = useGoBack();
  const { confirm, toast } = useFeedback();
  // The list is slow to mount, so the frame is painted first.
  const code = useDeferredValue(useLazy(dragging) ?? null, null);
  const shelf = useRecords('product');
  const form = useZodForm(routineSchema, opened);
  const { control } = form;
  const release = useLeaveGuard(form.formState.isDirty);
  const {
    field: { value: steps, onChange: setSteps },
    fieldState: { error },
  } = useController({ control, name: 'steps' });
  const [editing, setEditing] = useState<Step | 'new'>();
  const close = () => setEditing(undefined);

  const draftOf = (step: Step): StepDraft => ({ ...step, products: namedProducts(step.productIds, shelf) });
  const stepOf = ({ products, ...draft }: StepDraft, id: string): Step => ({
    ...draft,
    id,
    productIds: products.map((product) => product.id),
  });
  const indexOf = (step: Step) => steps.findIndex(({ id }) => id === step.id);
  const others = (step: Step) => form.getValues('steps').filter(({ id }) => id !== step.id);

  function place(step: Step, index: number) {
    const rest = others(step);
    setSteps([...rest.slice(0, index), step, ...rest.slice(index)]);
  }

  function deleteStep(step: Step) {
    const index = indexOf(step);
    setSteps(others(step));
    close();
    toast(`${step.title} deleted.`, { label: 'Undo', onPress: () => place(step, index) });
  }

  function leave() {
    release();
    goBack();
  }

  async function deleteRoutine() {
    const sure = await confirm({
      title: `Delete ${opened.name}?`,
      message: 'Your past washes and your next wash day stay as they are.',
      confirm: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    leave();
    await onDelete?.();
  }

  const save = submitter(form, (routine) => onSave(routine).then(leave));

  return (
    <ScreenFrame footer={<FormButton control={control} label="Save routine" onPress={save} />}>
      {code ? (
        <code.DraggableSteps
          steps={steps}
          onReorder={setSteps}
          renderStep={(step, index, handle) => (
            <StepCard
              step={draftOf(step)}
              handle={handle}
              first={index === 0}
              last={index === steps.length - 1}
              onEdit={() => setEditing(step)}
              onMove={(by) => {
                place(step, index + by);
                toast(`${step.title} is now step ${index + by + 1} of ${steps.length}.`);
              }}
            />
          )}
          above={
            <Stack style={{ paddingBottom: 8 }}>
              <Text variant="title" level={1}>
                {title}
              </Text>
              <FormText control={control} name="name" label="Routine name" placeholder="Sunday wash" />
              <Controller
                control={control}
                name="intervalDays"
                render={({ field }) => <IntervalField value={field.value} onChange={field.onChange} />}
              />
              <Section title="Steps">
                <Text variant="small" color="quiet">
                  {steps.length > 0
                    ? 'Drag to reorder. Tap a step for its name, timer and products.'
                    : 'What do you do first on wash day?'}
                </Text>
              </Section>
            </Stack>
          }
          below={
            <Stack style={{ paddingTop: 8 }}>
              <FieldError message={error?.message} />
              {steps.length < MAX_STEPS ? (
                <Button variant="soft" icon={Plus} label="Add step" onPress={() => setEditing('new')} />
              ) : (
                <Text color="quiet">A routine can have up to {MAX_STEPS} steps.</Text>
              )}
              {onDelete && <TextButton label="Delete routine" color="avoid" onPress={deleteRoutine} />}
            </Stack>
          }
        />
      ) : (
        <ScreenBody title={title}>
          <Loading />
        </ScreenBody>
      )}
      {editing === 'new' && (
        <StepSheet onSave={(draft) => place(stepOf(draft, newId()), steps.length)} onClose={close} />
      )}
      {typeof editing === 'object' && (
        <StepSheet
          step={draftOf(editing)}
          onSave={(draft) => place(stepOf(draft, editing.id), indexOf(editing))}
          onDelete={() => deleteStep(editing)}
          onClose={close}
        />
      )}
    </ScreenFrame>
  );
}
