import {
  averageResult,
  describePattern,
  formatAverage,
  patternCaveats,
  patternTitle,
  sideNames,
  type Diary,
  type Pattern,
} from '@hair/core/insights';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import TrendingDown from '@lucide/icons/icons/trending-down';
import TrendingUp from '@lucide/icons/icons/trending-up';
import { useNav } from '../../services/navigation';
import { Card, Icon, Measure, Row, Stack, Text, type Color } from '../../ui';

function ResultBar({ label, washes, color }: { label: string; washes: Diary; color: Color }) {
  return (
    <Measure label={label} value={formatAverage(washes)} fraction={averageResult(washes) / 5} color={color} />
  );
}

const inkOf = ({ better }: Pattern) => (better ? 'good' : 'caution');

export function Direction({ pattern }: { pattern: Pattern }) {
  return (
    <Row gap={8}>
      <Icon shape={pattern.better ? TrendingUp : TrendingDown} color={inkOf(pattern)} size={16} />
      <Text variant="label" color={inkOf(pattern)}>
        Goes with {pattern.better ? 'better' : 'worse'} results
      </Text>
    </Row>
  );
}

export function Evidence({ pattern }: { pattern: Pattern }) {
  const [having, lacking] = sideNames(pattern);
  return (
    <>
      <Text variant="small">{describePattern(pattern)}</Text>
      <Stack aria-hidden gap={8}>
        <ResultBar label={having} washes={pattern.washes} color={inkOf(pattern)} />
        <ResultBar label={lacking} washes={pattern.others} color="quiet" />
      </Stack>
      {patternCaveats(pattern).map((caveat) => (
        <Text key={caveat} variant="small" color="quiet">
          {caveat}
        </Text>
      ))}
    </>
  );
}

/** Opens the washes behind it. */
export function PatternCard({
  pattern,
  title = patternTitle(pattern),
}: {
  pattern: Pattern;
  title?: string;
}) {
  const nav = useNav();
  return (
    <Card onPress={() => nav.navigate('Pattern', { id: pattern.id })}>
      <Row>
        <Stack grow gap={4}>
          <Direction pattern={pattern} />
          <Text variant="strong">{title}</Text>
        </Stack>
        <Icon shape={ChevronRight} color="quiet" />
      </Row>
      <Evidence pattern={pattern} />
    </Card>
  );
}
