import type { Day } from '@hair/core/calendar';
import { washName, washToReview } from '@hair/core/wash';
import { useAccount } from '../../services/account';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { Card, RatingInput, Row, Stack, Text, TextButton, useFeedback } from '../../ui';

const QUESTION = 'Now that it’s dry, how did it turn out?';

export function DryHairQuestion({ today }: { today: Day }) {
  const nav = useNav();
  const { records } = useAccount();
  const { toast } = useFeedback();
  const wash = washToReview(useRecords('wash'), today);
  if (!wash) return null;
  const { id } = wash;

  async function rate(result: number | null) {
    await records.update('wash', id, { result, askedWhenDry: true });
    toast('Saved to your wash day.', {
      label: 'Add a note',
      onPress: () => nav.navigate('EditWash', { id }),
    });
  }

  return (
    <Card>
      <Stack gap={0}>
        <Text variant="strong">{QUESTION}</Text>
        <Text variant="small" color="quiet">
          {washName(wash)}
        </Text>
      </Stack>
      <Row spread wrap gap={0}>
        {/* Here, tapping the stars that she gave before confirms them. */}
        <RatingInput
          hideLabel
          label={QUESTION}
          value={wash.result}
          onChange={(result) => rate(result ?? wash.result)}
        />
        <TextButton
          label={wash.result === null ? 'Skip' : 'No change'}
          onPress={() => records.update('wash', id, { askedWhenDry: true })}
        />
      </Row>
    </Card>
  );
}
