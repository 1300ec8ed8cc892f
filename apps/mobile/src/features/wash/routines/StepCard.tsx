import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconButton, Press, Row, RowText, useTextScale } from '../../../ui';
import type { StepDraft } from '../steps/StepSheet';
import { describeStep } from '../words';

interface Props {
  step: StepDraft;
  handle: ReactNode;
  first: boolean;
  last: boolean;
  onEdit: () => void;
  onMove: (by: -1 | 1) => void;
}

export function StepCard({ step, handle, first, last, onEdit, onMove }: Props) {
  const textScale = useTextScale();
  return (
    <Card testID="routine-step" style={styles.card}>
      {handle}
      <Row grow wrap gap={0}>
        <Press onPress={onEdit} style={[styles.words, { flexBasis: 100 * textScale }]}>
          <RowText title={step.title} detail={describeStep(step)} />
        </Press>
        <Row gap={0}>
          <IconButton
            label={`Move ${step.title} up`}
            icon={ChevronUp}
            color="quiet"
            disabled={first}
            onPress={() => onMove(-1)}
          />
          <IconButton
            label={`Move ${step.title} down`}
            icon={ChevronDown}
            color="quiet"
            disabled={last}
            onPress={() => onMove(1)}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 60,
    paddingVertical: 8,
  },
});
