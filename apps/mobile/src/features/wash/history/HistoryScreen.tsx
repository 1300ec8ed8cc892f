import { formatDay, formatMonth, formatWeekday } from '@hair/core/calendar';
import type { Saved } from '@hair/core/records';
import { count } from '@hair/core/text';
import { newestWashFirst, washName, type Wash } from '@hair/core/wash';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { memo, useMemo } from 'react';
import { useNav } from '../../../services/navigation';
import { useRecords } from '../../../services/records';
import { Button, Card, EmptyState, Icon, ListScreen, Row, RowText, Section, Stars } from '../../../ui';
import { describeWash } from '../words';

const WashRow = memo(function WashRow({ wash }: { wash: Saved<Wash> }) {
  const nav = useNav();
  const { id, date, result } = wash;
  return (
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
});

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
        const [month, newer] = [formatMonth(wash.date), washes[index - 1]];
        const row = <WashRow wash={wash} />;
        return newer && formatMonth(newer.date) === month ? row : <Section title={month}>{row}</Section>;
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
