import type { WashStep } from '@hair/core/wash';
import { Row, RowGroup, RowText, Text } from '../../../ui';

interface Props {
  steps: readonly WashStep[];
  describe: (step: WashStep) => string;
}

export function StepList({ steps, describe }: Props) {
  if (steps.length === 0) return null;
  return (
    <RowGroup>
      {steps.map((step, index) => (
        <Row key={index} style={{ paddingVertical: 12 }}>
          <Text variant="heading" color="accent" style={{ minWidth: 16, flexShrink: 0 }}>
            {index + 1}
          </Text>
          <RowText title={step.title} detail={describe(step)} />
        </Row>
      ))}
    </RowGroup>
  );
}
