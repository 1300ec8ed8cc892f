import { daysBetween, formatDay, formatWeekday, type Day } from '@hair/core/calendar';
import { describeSpan } from '@hair/core/growth';
import { describeWorn, wornStyle } from '@hair/core/lookbook';
import type { Profile } from '@hair/core/profile';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import ListOrdered from '@lucide/icons/icons/list-ordered';
import Sparkles from '@lucide/icons/icons/sparkles';
import { useNav } from '../../services/navigation';
import { useProfile, useRecords } from '../../services/records';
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

function journeySoFar({ journey, journeyDate }: Profile, today: Day): string | undefined {
  if (journey === 'maintaining' || journeyDate === null || journeyDate >= today) return undefined;
  const span = describeSpan(daysBetween(journeyDate, today));
  return journey === 'transitioning' ? `${span} post-relaxer` : `${span} since your big chop`;
}

export default function TodayScreen() {
  const nav = useNav();
  const today = useToday();
  const greeting = useTime(greetingAt);
  const style = wornStyle(useRecords('style'), today);
  const takedownDue = style?.plannedTakedownDate && style.plannedTakedownDate <= today;
  const journey = journeySoFar(useProfile(), today);
  // What she does every day comes before what she has put off.
  const hasHabits = useRecords('habit').length > 0;
  return (
    <Screen>
      <Stack gap={0}>
        <Text variant="small" color="quiet">
          {formatWeekday(today)}, {formatDay(today, today)}
        </Text>
        <Text variant="title" level={1}>
          {greeting}
        </Text>
        {journey !== undefined && (
          <Text variant="label" color="accent">
            {journey}
          </Text>
        )}
      </Stack>
      <WashCard today={today} wornStyleId={style?.id} />
      <DryHairQuestion today={today} />
      {!hasHabits && <FirstSteps />}
      <Habits today={today} />
      {style && (
        <RowGroup>
          <ListRow
            title={describeWorn(style, today)}
            detail={takedownDue ? 'Ready for takedown?' : 'Open lookbook'}
            onPress={() => (takedownDue ? nav.navigate('Style', { id: style.id }) : nav.navigate('Lookbook'))}
          />
        </RowGroup>
      )}
      {hasHabits && <FirstSteps />}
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
