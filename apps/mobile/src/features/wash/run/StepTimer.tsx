import { formatMinutes, formatSeconds, MINUTE_MS, stepTimer, type Run } from '@hair/core/wash';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTime } from '../../../services/time';
import { Circle, Svg, Text, useTheme } from '../../../ui';
import { useAnnouncement } from '../../../ui/useAnnouncement';

const RADIUS = 47;
const AROUND = 2 * Math.PI * RADIUS;
/** A step starts between two of the clock's seconds, so its own seconds are looked for more often. */
const TICK_MS = 250;

export function TimeSoFar({ run }: { run: Run }) {
  const minutes = useTime((now) => Math.max(0, Math.floor((now - run.startedAt) / MINUTE_MS)), 1000);
  return (
    <Text variant="label" color="quiet">
      {formatMinutes(minutes)} so far
    </Text>
  );
}

/** Counts down to the step's target, or up if it has none. */
export function StepTimer({ run }: { run: Run }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const seconds = useTime((now) => Math.max(0, Math.floor((now - run.stepStartedAt) / 1000)), TICK_MS);
  const minutes = stepTimer(run)?.minutes ?? 0;
  const target = minutes * 60;
  const over = target > 0 && seconds >= target;
  useAnnouncement(over ? 'Time’s up' : undefined);

  const size = Math.max(168, Math.min(width * 0.62, height * 0.29, 280));
  const digits = `${over ? '+' : ''}${formatSeconds(Math.abs(target - seconds))}`;
  const fontSize = size * Math.min(0.23, 1.3 / digits.length);
  const swept = target > 0 ? Math.min(1, seconds / target) : (seconds % 60) / 60;
  const ring = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 5 };

  return (
    <View style={[styles.dial, { width: size, minHeight: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...ring} stroke={colors.track} fill={over ? colors.goodFill : 'none'} />
          <Circle
            {...ring}
            fill="none"
            stroke={over ? colors.good : colors.accent}
            strokeLinecap="round"
            strokeDasharray={[AROUND * swept, AROUND]}
          />
        </Svg>
      </View>
      <Text
        role="timer"
        variant="display"
        allowFontScaling={false}
        style={[styles.digits, { fontSize, lineHeight: fontSize * 1.15 }]}
      >
        {digits}
      </Text>
      {over ? (
        <Text key="alert" role="alert" variant="strong" color="good" center>
          Time’s up
        </Text>
      ) : (
        <Text variant="small" color="quiet" center>
          {target > 0 ? `left of ${formatMinutes(minutes)}` : 'on this step'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', paddingHorizontal: 12 },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
});
