import { GOAL_NAMES, GOALS } from '@hair/core/profile';
import { useHabits } from '../../services/habits';
import { useNav } from '../../services/navigation';
import { useProfile } from '../../services/records';
import { Row, RowGroup, RowText, Section, Text, TextButton } from '../../ui';

export function Goals() {
  const nav = useNav();
  const chosen = useProfile().goals;
  const habits = useHabits().filter(({ active }) => active);
  const goals = GOALS.map((goal) => ({
    goal,
    linked: habits.filter((habit) => habit.goal === goal).map(({ title }) => title),
  })).filter(({ goal, linked }) => chosen.includes(goal) || linked.length > 0);

  return (
    <Section
      title="Goals"
      action={
        <TextButton label="Edit goals" onPress={() => nav.navigate('EditProfile', { part: 'goals' })} />
      }
    >
      {goals.length === 0 ? (
        <Text color="quiet">Pick a goal or two, then link the habits that get you there.</Text>
      ) : (
        <RowGroup>
          {goals.map(({ goal, linked }) => (
            <Row key={goal} role="group" aria-label={GOAL_NAMES[goal]} style={{ paddingVertical: 12 }}>
              <RowText title={GOAL_NAMES[goal]} detail={linked.join(' · ') || 'No habit linked yet'} />
            </Row>
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
