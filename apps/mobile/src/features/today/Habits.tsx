import type { Day } from '@hair/core/calendar';
import { count } from '@hair/core/text';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import Droplets from '@lucide/icons/icons/droplets';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useHabits } from '../../services/habits';
import { useNav } from '../../services/navigation';
import { ListRow, RowGroup, Section, TextButton } from '../../ui';
import { HabitCard } from './HabitCard';

export function Habits({ today }: { today: Day }) {
  const nav = useNav();
  const habits = useHabits();
  const [showPaused, setShowPaused] = useState(false);
  const paused = habits.filter(({ active }) => !active);
  const add = () => nav.navigate('NewHabit');
  return (
    <Section title="Habits" action={<TextButton label="Add habit" icon={Plus} onPress={add} />}>
      {habits.length === 0 && (
        <RowGroup>
          <ListRow
            icon={Droplets}
            title="Start a streak"
            detail="Moisturize, silk bonnet, scalp care, water, or your own"
            onPress={add}
          />
        </RowGroup>
      )}
      {habits.map((habit) => habit.active && <HabitCard key={habit.id} habit={habit} today={today} />)}
      {paused.length > 0 && (
        <TextButton
          label={`${showPaused ? 'Hide' : 'Show'} ${count(paused.length, 'paused habit')}`}
          icon={showPaused ? ChevronUp : ChevronDown}
          color="quiet"
          onPress={() => setShowPaused(!showPaused)}
        />
      )}
      {showPaused && paused.length > 0 && (
        <RowGroup>
          {paused.map(({ id, title }) => (
            <ListRow key={id} title={title} detail="Paused" onPress={() => nav.navigate('Habit', { id })} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
