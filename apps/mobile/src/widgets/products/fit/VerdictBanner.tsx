import type { Fit, Verdict } from '@hair/core/fit';
import { count } from '@hair/core/text';
import CircleCheck from '@lucide/icons/icons/circle-check';
import CircleQuestionMark from '@lucide/icons/icons/circle-question-mark';
import OctagonX from '@lucide/icons/icons/octagon-x';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { Icon, radius, Row, Stack, Text, tones, useTheme, type IconShape } from '../../../ui';
import { VERDICTS } from '../VerdictBadge';

const HEADLINES: Record<Verdict, { title: string; icon: IconShape }> = {
  good: { title: 'Good for your hair', icon: CircleCheck },
  caution: { title: 'Caution for your hair', icon: TriangleAlert },
  avoid: { title: 'Avoid for your hair', icon: OctagonX },
  unknown: { title: 'Can’t tell', icon: CircleQuestionMark },
};

export function VerdictBanner({ fit: { verdict, flags, recognized, total } }: { fit: Fit }) {
  const { colors } = useTheme();
  const { ink, fill } = tones[VERDICTS[verdict].tone];
  const { title, icon } = HEADLINES[verdict];
  const flagged = flags.length > 0 ? `${count(flags.length, 'flag')} · ` : '';
  return (
    <Row aria-live="polite" style={{ padding: 16, borderRadius: radius.card, backgroundColor: colors[fill] }}>
      <Icon shape={icon} color={ink} size={40} />
      <Stack grow gap={0}>
        <Text variant="heading" level={2} color={ink}>
          {title}
        </Text>
        <Text variant="small" color={ink}>
          {total === 0
            ? 'We found no ingredient list in this text'
            : `${flagged}Recognized ${recognized} of ${count(total, 'ingredient')}`}
        </Text>
      </Stack>
    </Row>
  );
}
