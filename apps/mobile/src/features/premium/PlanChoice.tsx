import type { Offer } from '@hair/client/billing';
import { PLAN_NAMES, priceWithPeriod, TRIAL_DAYS, type Plan } from '@hair/core/premium';
import { Badge, CheckMark, ChoiceCard, Row, Stack, Text } from '../../ui';

interface Props {
  offers: Offer[];
  value: Plan;
  onChange: (plan: Plan) => void;
}

export function PlanChoice({ offers, value, onChange }: Props) {
  return (
    <Stack role="radiogroup" aria-label="Plans" gap={8}>
      {offers.map(({ plan, price, trial }) => (
        <ChoiceCard key={plan} selected={plan === value} onPress={() => onChange(plan)}>
          <Row>
            <CheckMark checked={plan === value} />
            <Row grow wrap spread gap={4}>
              <Stack gap={0} style={{ flexShrink: 1 }}>
                <Text variant="heading">{PLAN_NAMES[plan]}</Text>
                <Text>{priceWithPeriod(plan, price)}</Text>
              </Stack>
              {trial && <Badge tone="good" label={`${TRIAL_DAYS} days free`} />}
            </Row>
          </Row>
        </ChoiceCard>
      ))}
    </Stack>
  );
}
