import type { Writing } from '@hair/core/community';
import EyeOff from '@lucide/icons/icons/eye-off';
import { Badge, Icon, Notice, Row, Text, type Color, type IconShape } from '../../ui';

const STATUSES = {
  held: {
    tone: 'caution',
    title: 'Under review',
    message: 'Other members can’t see this until a moderator has looked at it.',
  },
  hidden: { tone: 'avoid', title: 'Hidden by a moderator', message: 'Other members can’t see this.' },
} as const;

export const StatusBadge = ({ status }: Pick<Writing, 'status'>) =>
  status !== 'visible' && <Badge tone={STATUSES[status].tone} label={STATUSES[status].title} />;

export const StatusNotice = ({ status }: Pick<Writing, 'status'>) =>
  status !== 'visible' && <Notice icon={EyeOff} {...STATUSES[status]} />;

export const Erased = () => <Text color="quiet">Its author erased this when she deleted her account.</Text>;

export const Fact = ({ icon, color, label }: { icon: IconShape; color: Color; label: string }) => (
  <Row gap={4} style={{ flexShrink: 1 }}>
    <Icon shape={icon} color={color} size={16} />
    <Text variant="label" color={color}>
      {label}
    </Text>
  </Row>
);
