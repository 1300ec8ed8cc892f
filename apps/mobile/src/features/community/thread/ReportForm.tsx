import { communityRoutes, REPORT_REASON_NAMES, reportSchema, type Target } from '@hair/core/community';
import { useController } from 'react-hook-form';
import { useMember } from '../../../services/account';
import { submitter, useZodForm } from '../../../services/forms';
import { ChipChoice, FormButton, FormText, optionsOf, Stack, Text, useFeedback } from '../../../ui';
import { useChange } from '../../../widgets/community/queries';
import { ConfirmEmail } from '../../../widgets/ConfirmEmail';

const REASONS = optionsOf(REPORT_REASON_NAMES);

export const useReportForm = () => useZodForm(reportSchema, { note: '' });

interface Props {
  form: ReturnType<typeof useReportForm>;
  target: Target;
  onSent: () => void;
}

export function ReportForm({ form, target, onSent }: Props) {
  const change = useChange();
  const { emailConfirmed } = useMember();
  const { toast } = useFeedback();
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  const submit = submitter(form, async (body) => {
    await change(communityRoutes.report, { params: target, body });
    toast('Thank you. A moderator will look at it.');
    onSent();
  });

  if (!emailConfirmed) {
    return (
      <>
        <Text variant="strong">First, confirm your email</Text>
        <ConfirmEmail />
      </>
    );
  }
  return (
    <Stack gap={16}>
      <Text color="quiet">Only moderators see a report, and it doesn’t show your name.</Text>
      <ChipChoice
        label="What’s wrong with it?"
        options={REASONS}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormText control={form.control} name="note" label="Anything to add? (optional)" lines={2} />
      <FormButton control={form.control} label="Send report" onPress={submit} />
    </Stack>
  );
}
