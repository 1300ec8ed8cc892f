import type { Day } from '@hair/core/calendar';
import { currentStreak, isDone, isDue, recentDays, type Habit } from '@hair/core/habits';
import type { Saved } from '@hair/core/records';
import { count } from '@hair/core/text';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useService } from '../../services/account';
import { habitService, useDoneDays } from '../../services/habits';
import { useNav } from '../../services/navigation';
import { Box, Card, CheckMark, Icon, Press, Segments, Stack, TARGET, Text, useTextScale } from '../../ui';

/** Most of the card checks the habit off. Its streak leads to its history. */
export const HabitCard = memo(function HabitCard({ habit, today }: { habit: Saved<Habit>; today: Day }) {
  const nav = useNav();
  const habits = useService(habitService);
  const textScale = useTextScale();
  const done = useDoneDays(habit.id);
  const checked = isDone(done, today);
  const streak = currentStreak(habit, done, today);
  return (
    <Card style={styles.card}>
      <Press
        role="checkbox"
        aria-checked={checked}
        onPress={() => habits.toggle(habit.id, today)}
        style={[styles.check, { flexBasis: 140 * textScale }]}
      >
        <CheckMark checked={checked} />
        <Stack grow gap={4}>
          <Text variant="strong">
            {habit.title}
            {!isDue(habit, today) && (
              <Text variant="small" color="quiet">
                {' · Day off'}
              </Text>
            )}
          </Text>
          <Box style={styles.week}>
            <Segments filled={recentDays(done, today)} />
          </Box>
        </Stack>
      </Press>
      <Press
        aria-label={`${habit.title} streak: ${count(streak, 'day')}`}
        onPress={() => nav.navigate('Habit', { id: habit.id })}
        style={styles.streak}
      >
        <Text variant="label" color={streak > 0 ? 'accent' : 'quiet'}>
          {count(streak, 'day')}
        </Text>
        <Icon shape={ChevronRight} color="quiet" size={16} />
      </Press>
    </Card>
  );
});

const row = { flexDirection: 'row', alignItems: 'center' } as const;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 0, padding: 0 },
  check: { ...row, flexGrow: 1, flexShrink: 1, gap: 12, paddingVertical: 14, paddingLeft: 16 },
  week: { maxWidth: 136 },
  streak: { ...row, gap: 4, minHeight: TARGET, paddingHorizontal: 12 },
});
