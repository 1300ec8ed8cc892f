import { formatDay, formatWeekday } from '@hair/core/calendar';
import { washName } from '@hair/core/wash';
import { useAccount } from '../../../services/account';
import { useNav } from '../../../services/navigation';
import { useRecord } from '../../../services/records';
import { useToday } from '../../../services/time';
import {
  Button,
  Card,
  Later,
  RatingInput,
  Screen,
  Section,
  Text,
  TextButton,
  useFeedback,
  useGoBack,
} from '../../../ui';
import { Missing } from '../../../widgets/Missing';
import { StepList } from '../steps/StepList';
import { describeWash, productNames } from '../words';

export default function WashScreen({ id }: { id: string }) {
  const nav = useNav();
  const goBack = useGoBack();
  const { records } = useAccount();
  const { confirm } = useFeedback();
  const today = useToday();
  const wash = useRecord('wash', id);
  if (!wash) return <Missing what="wash day" />;
  const summary = describeWash(wash);

  async function remove() {
    const sure = await confirm({
      title: 'Delete this wash day?',
      message: 'Your countdown will follow the latest wash that’s left.',
      confirm: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    goBack();
    await records.remove('wash', id);
  }

  return (
    <Screen
      title={washName(wash)}
      subtitle={`${formatWeekday(wash.date)}, ${formatDay(wash.date, today)}`}
      action={<TextButton label="Edit" onPress={() => nav.navigate('EditWash', { id })} />}
      footer={
        wash.stepsDone.length > 0 && (
          <Button label="Do this wash again" onPress={() => nav.navigate('StartWash', { washId: id })} />
        )
      }
    >
      <Card>
        <RatingInput
          label="How it turned out"
          value={wash.result}
          onChange={(result) => records.update('wash', id, { result })}
        />
        {wash.note !== '' && <Text>{wash.note}</Text>}
      </Card>
      {summary !== '' && (
        <Section title={summary}>
          <Later>
            <StepList
              steps={wash.stepsDone}
              describe={({ status, products }) => (status === 'done' ? productNames(products) : 'Skipped')}
            />
          </Later>
        </Section>
      )}
      <TextButton label="Delete wash day" color="avoid" onPress={remove} />
    </Screen>
  );
}
