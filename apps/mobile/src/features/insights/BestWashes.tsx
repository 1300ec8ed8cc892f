import { formatDay } from '@hair/core/calendar';
import { bestWashes } from '@hair/core/insights';
import { listOf } from '@hair/core/text';
import { washName } from '@hair/core/wash';
import Repeat from '@lucide/icons/icons/repeat';
import { useMemo } from 'react';
import { useDiary } from '../../services/insights';
import { useNav } from '../../services/navigation';
import { useToday } from '../../services/time';
import { Button, Card, Row, RowText, Section, Stars, Text, TextButton } from '../../ui';

export function BestWashes() {
  const diary = useDiary();
  const nav = useNav();
  const today = useToday();
  const best = useMemo(() => bestWashes(diary), [diary]);
  if (best.length === 0) return null;
  return (
    <Section title="Your best wash days">
      {best.map(({ id, wash, result, products }) => {
        const day = formatDay(wash.date, today);
        return (
          <Card key={id}>
            <Row top>
              <RowText title={day} detail={washName(wash)} />
              <Stars value={result} />
            </Row>
            {products.length > 0 && <Text variant="small">{listOf(products.map(({ name }) => name))}</Text>}
            <Row spread wrap gap={4}>
              <Button
                label="Do this one again"
                aria-label={`Do this one again: ${day}`}
                icon={Repeat}
                variant="soft"
                size="small"
                onPress={() => nav.navigate('StartWash', { washId: id })}
              />
              <TextButton
                label="Details"
                aria-label={`Details: ${day}`}
                onPress={() => nav.navigate('Wash', { id })}
              />
            </Row>
          </Card>
        );
      })}
    </Section>
  );
}
