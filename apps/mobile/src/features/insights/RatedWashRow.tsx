import { formatDay } from '@hair/core/calendar';
import type { RatedWash } from '@hair/core/insights';
import { count } from '@hair/core/text';
import { washName } from '@hair/core/wash';
import { useNav } from '../../services/navigation';
import { Card, Row, RowText, Stars, Text } from '../../ui';

export function RatedWashRow({ rated: { id, wash, result, gap } }: { rated: RatedWash }) {
  const nav = useNav();
  return (
    <Card onPress={() => nav.navigate('Wash', { id })}>
      <Row top>
        <RowText
          title={formatDay(wash.date)}
          detail={washName(wash) + (gap === null ? '' : ` · after ${count(gap, 'day')}`)}
        />
        <Stars value={result} />
      </Row>
      {wash.note !== '' && (
        <Text variant="small" numberOfLines={2}>
          {wash.note}
        </Text>
      )}
    </Card>
  );
}
