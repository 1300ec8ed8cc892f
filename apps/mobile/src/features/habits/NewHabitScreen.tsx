import { EVERY_DAY, suggestedHabits, type Habit } from '@hair/core/habits';
import { searchable } from '@hair/core/text';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useAccount } from '../../services/account';
import { submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { useProfile, useRecords } from '../../services/records';
import { useClock } from '../../services/time';
import { Badge, Button, FormButton, Icon, ListRow, RowGroup, Screen, Section, useGoBack } from '../../ui';
import { HabitFields, habitFormSchema } from './HabitFields';

export default function NewHabitScreen() {
  const { records } = useAccount();
  const clock = useClock();
  const goBack = useGoBack();
  const { goals } = useProfile();
  const habits = useRecords('habit');
  const has = ({ title }: { title: string }) =>
    habits.some((habit) => searchable(habit.title) === searchable(title));
  // Fixed on opening, so that a row stays where it is once she has added it.
  const [suggestions] = useState(() => suggestedHabits(goals).filter((habit) => !has(habit)));
  const form = useZodForm(habitFormSchema, { title: '', goal: null, weekdays: EVERY_DAY });
  const { isDirty } = form.formState;
  const release = useLeaveGuard(isDirty);

  const add = (habit: Pick<Habit, 'title' | 'goal' | 'weekdays'>) =>
    records.create('habit', { ...habit, active: true, createdAt: clock.now() });

  const save = submitter(form, async (habit) => {
    await add(habit);
    release();
    goBack();
  });

  return (
    <Screen
      title="Add a habit"
      footer={
        suggestions.some(has) && !isDirty ? (
          <Button label="Done" onPress={goBack} />
        ) : (
          <FormButton control={form.control} label="Save habit" onPress={save} />
        )
      }
    >
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map(({ title, why, goal }) =>
            has({ title }) ? (
              <ListRow
                key={title}
                title={title}
                detail={why}
                trailing={<Badge label="Added" tone="good" />}
              />
            ) : (
              <ListRow
                key={title}
                title={title}
                detail={why}
                trailing={<Icon shape={Plus} color="accent" />}
                onPress={() => add({ title, goal, weekdays: EVERY_DAY })}
              />
            ),
          )}
        </RowGroup>
      )}
      <Section title="Your own">
        <HabitFields control={form.control} />
      </Section>
    </Screen>
  );
}
