import { daysBetween, type Day } from '@hair/core/calendar';
import { useNav } from '../../services/navigation';
import { useNextWash, useRun } from '../../services/wash';
import { Button, Card, Coil, Row, Stack, Text, TextButton, useLargeText } from '../../ui';
import { describeCountdown, describeRun } from './countdown';

/** By then she may be in braids rather than behind. */
const LONG_OVERDUE_DAYS = 3;

export function WashCard({ today, wornStyleId }: { today: Day; wornStyleId?: string }) {
  const nav = useNav();
  const run = useRun();
  const next = useNextWash(today);
  const { label, headline, detail } = run ? describeRun(run) : describeCountdown(next, today);
  const largeText = useLargeText();
  return (
    <Card hero>
      <Row top>
        <Stack grow gap={0}>
          <Text variant="label" color="gold" level={2}>
            {label}
          </Text>
          <Text variant={headline.length > 12 ? 'title' : 'display'} color="onHero">
            {headline}
          </Text>
          <Text variant="small" color="onHero">
            {detail}
          </Text>
        </Stack>
        {!largeText && <Coil height={92} color="gold" />}
      </Row>
      <Row wrap>
        <Button
          grow
          variant="onHero"
          label={run ? 'Resume wash day' : 'Start wash day'}
          onPress={() => (run ? nav.navigate('WashRun') : nav.navigate('StartWash'))}
        />
        {!run && (
          <TextButton
            label="Log past"
            aria-label="Log past wash day"
            color="onHero"
            onPress={() => nav.navigate('LogWash')}
          />
        )}
      </Row>
      {!run && next && !next.awaitsTakedown && daysBetween(next.date, today) >= LONG_OVERDUE_DAYS && (
        <TextButton
          label="In a protective style? Pause wash days"
          color="gold"
          style={{ marginVertical: -8 }}
          onPress={() =>
            wornStyleId ? nav.navigate('EditStyle', { id: wornStyleId }) : nav.navigate('NewStyle')
          }
        />
      )}
    </Card>
  );
}
