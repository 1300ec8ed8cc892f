import { addMonths, formatMonth, startOfMonth, WEEKDAYS, weeksOfMonth, type Day } from '@hair/core/calendar';
import { isDone, type DoneDays } from '@hair/core/habits';
import { count, listOf, ordinal } from '@hair/core/text';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useState } from 'react';
import { Box, Card, IconButton, radius, Row, Stack, Text, themed } from '../../ui';

/** Past this, seven columns of dates run together. */
const MAX_SCALE = 1.4;

const dateOf = (day: Day) => Number(day.slice(8));

export function HabitCalendar({ done, today }: { done: DoneDays; today: Day }) {
  const styles = useStyles();
  const [month, setMonth] = useState(startOfMonth(today));
  const weeks = weeksOfMonth(month);
  const checked = weeks.flat().flatMap((day) => (day !== null && isDone(done, day) ? day : []));
  const inWords =
    checked.length > 0 ? `Done on the ${listOf(checked.map((day) => ordinal(dateOf(day))))}` : 'No days done';

  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <IconButton label="Earlier month" icon={ChevronLeft} onPress={() => setMonth(addMonths(month, -1))} />
        <Stack grow gap={0} aria-live="polite">
          <Text variant="heading" level={2} center>
            {formatMonth(month)}
          </Text>
          <Text variant="small" color="quiet" center>
            {count(checked.length, 'day')} done
          </Text>
        </Stack>
        <IconButton
          label="Later month"
          icon={ChevronRight}
          disabled={month >= startOfMonth(today)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Stack accessible role="img" aria-label={inWords} gap={4}>
        <Box style={styles.week}>
          {WEEKDAYS.map((name) => (
            <Text
              key={name}
              variant="label"
              color="quiet"
              maxFontSizeMultiplier={MAX_SCALE}
              style={styles.day}
            >
              {name[0]}
            </Text>
          ))}
        </Box>
        {weeks.map((week, row) => (
          <Box key={row} style={styles.week}>
            {week.map((day, column) => {
              if (day === null) return <Box key={column} style={styles.blank} />;
              const on = checked.includes(day);
              return (
                <Text
                  key={column}
                  variant={on ? 'label' : 'small'}
                  color={on ? 'onPrimary' : 'quiet'}
                  maxFontSizeMultiplier={MAX_SCALE}
                  style={[styles.day, day === today && styles.today, on && styles.done]}
                >
                  {dateOf(day)}
                </Text>
              );
            })}
          </Box>
        ))}
      </Stack>
    </Card>
  );
}

const useStyles = themed(({ colors, textScale }) => ({
  card: { paddingHorizontal: 8, paddingTop: 12 },
  week: { flexDirection: 'row', gap: 4 },
  blank: { flex: 1 },
  day: {
    flex: 1,
    fontSize: 14 * Math.min(textScale, MAX_SCALE),
    paddingVertical: 8,
    textAlign: 'center',
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  today: { backgroundColor: colors.soft },
  done: { backgroundColor: colors.primary },
}));
