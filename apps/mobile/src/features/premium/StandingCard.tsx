import type { Day } from '@hair/core/calendar';
import { FREE_GROWTH_ENTRIES, FREE_SHELF_SIZE, type PremiumStanding } from '@hair/core/premium';
import ChartLine from '@lucide/icons/icons/chart-line';
import Layers from '@lucide/icons/icons/layers';
import ScanSearch from '@lucide/icons/icons/scan-search';
import { Card, Coil, Icon, Row, Stack, Text, useLargeText } from '../../ui';
import { describeStanding } from './words';

const BENEFITS = [
  { icon: Layers, text: `Keep more than ${FREE_SHELF_SIZE} products` },
  { icon: ScanSearch, text: 'Analyze your whole shelf' },
  {
    icon: ChartLine,
    text: `Chart and compare every growth entry, not just the latest ${FREE_GROWTH_ENTRIES}`,
  },
];

export function StandingCard({ standing, today }: { standing: PremiumStanding; today: Day }) {
  const { plan, headline, detail } = describeStanding(standing, today);
  const largeText = useLargeText();
  return (
    <Card hero>
      <Row top style={{ marginBottom: 4 }}>
        <Stack grow gap={4}>
          <Text variant="label" color="gold">
            Your plan: {plan}
          </Text>
          <Text variant="heading" color="onHero" level={2}>
            {headline}
          </Text>
          <Text variant="small" color="onHero">
            {detail}
          </Text>
        </Stack>
        {!largeText && <Coil height={76} color="gold" />}
      </Row>
      {BENEFITS.map(({ icon, text }) => (
        <Row key={text} top gap={8}>
          <Icon shape={icon} color="gold" />
          <Text variant="label" color="onHero">
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
