import { formatDay, formatWeekday } from '@hair/core/calendar';
import { describeWorn, wornStyle } from '@hair/core/lookbook';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { useTime, useToday } from '../../services/time';
import { ListRow, RowGroup, Screen, Section, Stack, Text } from '../../ui';
import { SyncStatus } from '../../widgets/SyncStatus';
import { DryHairQuestion } from './DryHairQuestion';
import { FirstSteps } from './FirstSteps';
import { Goals } from './Goals';
import { Habits } from './Habits';
import { WashCard } from './WashCard';

function greetingAt(now: number): string {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

export default function TodayScreen() {
  const nav = useNav();
  const today = useToday();
  const greeting = useTime(greetingAt);
  const style = wornStyle(useRecords('style'), today);
  return (
    <Screen>
      <Stack gap={0}>
        <Text variant="small" color="quiet">
          {formatWeekday(today)}, {formatDay(today, today)}
        </Text>
        <Text variant="title" level={1}>
          {greeting}
        </Text>
      </Stack>
      <WashCard today={today} />
      <DryHairQuestion today={today} />
      <FirstSteps />
      <Habits today={today} />
      {style && (
        <RowGroup>
          <ListRow
            title={describeWorn(style, today)}
            detail="Open lookbook"
            onPress={() => nav.navigate('Lookbook')}
          />
        </RowGroup>
      )}
      <Goals />
      <Section title="Wash days">
        <RowGroup>
          <ListRow icon={ListOrdered} title="Routines" onPress={() => nav.navigate('Routines')} />
          <ListRow icon={CalendarDays} title="Wash history" onPress={() => nav.navigate('WashHistory')} />
          <ListRow icon={Sparkles} title="What works" onPress={() => nav.navigate('WhatWorks')} />
        </RowGroup>
      </Section>
      <SyncStatus />
    </Screen>
  );
}
