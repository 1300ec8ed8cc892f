import { formatDay, formatWeekday } from '@hair/core/calendar';
import { bestStreak, checkableDays, currentStreak, describeSchedule, isDone } from '@hair/core/habits';
import { GOAL_NAMES } from '@hair/core/profile';
import { count } from '@hair/core/text';
import Trash from '@lucide/icons/icons/trash';
import { useService } from '../../services/account';
import { habitService, useDoneDays } from '../../services/habits';
import { useNav } from '../../services/navigation';
import { useRecord } from '../../services/records';
import { useToday } from '../../services/time';
import {
  Card,
  CheckRow,
  Later,
  ListRow,
  Row,
  RowGroup,
  Screen,
  SwitchRow,
  Text,
  TextButton,
  useFeedback,
  useGoBack,
} from '../../ui';
import { Missing } from '../../widgets/Missing';
import { HabitCalendar } from './HabitCalendar';

function Streak({ label, days }: { label: string; days: number }) {
  return (
    <Card role="group" aria-label={label} style={{ flexGrow: 1, minWidth: '45%', gap: 0 }}>
      <Text variant="small" color="quiet">
        {label}
      </Text>
      <Text variant="title">{count(days, 'day')}</Text>
    </Card>
  );
}

export default function HabitScreen({ id }: { id: string }) {
  const nav = useNav();
  const goBack = useGoBack();
  const { confirm } = useFeedback();
  const habits = useService(habitService);
  const today = useToday();
  const habit = useRecord('habit', id);
  const done = useDoneDays(id);
  if (!habit) return <Missing what="habit" />;

  const remove = async () => {
    const sure = await confirm({
      title: `Delete ${habit.title}?`,
      message: 'Its streak and history go with it. To keep them, pause it instead.',
      confirm: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    goBack();
    await habits.remove(id);
  };

  return (
    <Screen
      title={habit.title}
      subtitle={[
        habit.active ? describeSchedule(habit) : 'Paused',
        habit.goal && `${GOAL_NAMES[habit.goal]} goal`,
      ]
        .filter(Boolean)
        .join(' · ')}
      action={<TextButton label="Edit" onPress={() => nav.navigate('EditHabit', { id })} />}
    >
      <Row wrap>
        <Streak label="Current streak" days={currentStreak(habit, done, today)} />
        <Streak label="Best streak" days={bestStreak(habit, done, today)} />
      </Row>
      <Later>
        <RowGroup>
          {checkableDays(today).map((day, ago) => (
            <CheckRow
              key={day}
              title={['Today', 'Yesterday'][ago] ?? formatWeekday(day)}
              detail={formatDay(day, today)}
              value={isDone(done, day)}
              onChange={() => habits.toggle(id, day)}
            />
          ))}
        </RowGroup>
        <HabitCalendar done={done} today={today} />
        <RowGroup>
          <SwitchRow
            title="Pause"
            detail="Off your daily list and reminders. Your streak waits for you."
            value={!habit.active}
            onChange={(paused) => habits.edit(id, { active: !paused })}
          />
          <ListRow danger icon={Trash} title="Delete habit" trailing={false} onPress={remove} />
        </RowGroup>
      </Later>
    </Screen>
  );
}
