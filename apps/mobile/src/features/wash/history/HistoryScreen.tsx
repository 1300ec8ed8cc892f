import { formatDay, formatMonth, formatWeekday } from '@hair/core/calendar';
import { count } from '@hair/core/text';
import { newestWashFirst, washName } from '@hair/core/wash';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useNav } from '../../../services/navigation';
import { useRecords } from '../../../services/records';
import { Button, Card, EmptyState, Icon, ListScreen, Row, RowText, Section, Stars } from '../../../ui';
import { describeWash } from '../words';

export default function HistoryScreen() {
  const nav = useNav();
  const records = useRecords('wash');
  const washes = useMemo(() => [...records].sort(newestWashFirst), [records]);
  return (
    <ListScreen
      title="Wash history"
      subtitle={washes.length > 0 ? count(washes.length, 'wash day') : undefined}
      items={washes}
      renderItem={(wash, index) => {
        const { id, date, result } = wash;
        const card = (
          <Card onPress={() => nav.navigate('Wash', { id })}>
            <Row>
              <RowText
                title={`${formatWeekday(date)}, ${formatDay(date, date)}`}
                detail={[washName(wash), describeWash(wash)].filter(Boolean).join(' · ')}
              />
              <Icon shape={ChevronRight} color="quiet" />
            </Row>
            {result !== null && <Stars value={result} />}
          </Card>
        );
        const [month, newer] = [formatMonth(date), washes[index - 1]];
        return newer && formatMonth(newer.date) === month ? card : <Section title={month}>{card}</Section>;
      }}
      empty={
        <EmptyState
          title="No wash days yet"
          message="Each wash you finish lands here. Log your last one to start the countdown."
        />
      }
      footer={<Button label="Log past wash day" onPress={() => nav.navigate('LogWash')} />}
    />
  );
}
