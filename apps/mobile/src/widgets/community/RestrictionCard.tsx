import { dayOf, formatDay } from '@hair/core/calendar';
import type { Restriction } from '@hair/core/community';
import { useToday } from '../../services/time';
import { Button, Card, Row, RowText } from '../../ui';

interface Props {
  restriction: Restriction;
  /** The label of the button that ends it. */
  action: string;
  onEnd: () => Promise<void>;
}

/** A member who is blocked or suspended. */
export function RestrictionCard({ restriction: { displayName, createdAt }, action, onEnd }: Props) {
  const today = useToday();
  return (
    <Card>
      <Row>
        <RowText title={displayName} detail={`Since ${formatDay(dayOf(createdAt), today)}`} />
        <Button
          size="small"
          variant="soft"
          label={action}
          aria-label={`${action}: ${displayName}`}
          onPress={onEnd}
        />
      </Row>
    </Card>
  );
}
