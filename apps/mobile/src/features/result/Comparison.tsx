import { itemName, type FlagCode } from '@hair/core/fit';
import { ingredientName, type Ingredient } from '@hair/core/ingredients';
import type { Label } from '@hair/core/labels';
import { betterFit, LEADING_POSITIONS, overlap, RATING_NAMES, RATINGS } from '@hair/core/shelf';
import { count, ordinal } from '@hair/core/text';
import Scale from '@lucide/icons/icons/scale';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Labels } from '../../services/labels';
import { Notice, Row, RowGroup, Stack, Stars, Text } from '../../ui';
import { FLAG_NAMES } from '../../widgets/products/fit/FlagBadge';
import type { Candidate } from './CompareScreen';

interface Props {
  first: Candidate;
  second: Candidate;
  labels: Labels;
}

function Outcome({ first, second, labels }: Props) {
  const better = betterFit(labels.fit(first), labels.fit(second));
  if (better === 'unknown') {
    return (
      <Notice icon={Scale} title="Too little to go on" message="We need a list that we can read for both." />
    );
  }
  if (better === 'even') {
    return (
      <Notice icon={Scale} title="Evenly matched" message="They have the same verdict and as many flags." />
    );
  }
  const [winner, other] = better === 'first' ? [first, second] : [second, first];
  const flags = (bottle: Candidate) => labels.fit(bottle).flags.length;
  return (
    <Notice
      tone={labels.fit(winner).verdict === 'good' ? 'good' : 'neutral'}
      icon={Scale}
      title={`${winner.name === other.name ? `The ${better} one` : winner.name} is the closer fit`}
      message={
        flags(winner) < flags(other)
          ? `It has ${count(flags(winner), 'flag')} for your hair, and the other has ${flags(other)}.`
          : 'Its flags call for caution, while the other has one to avoid.'
      }
    />
  );
}

function Line({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap={4} style={styles.line}>
      <Text variant="strong" level={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const words = (text: string, otherwise = 'None') => (
  <Text variant="small" color={text ? 'text' : 'quiet'}>
    {text || otherwise}
  </Text>
);

const names = (ingredients: Ingredient[]) => words(ingredients.map(ingredientName).join(', '));

function FirstFive({ label: { items } }: { label: Label }) {
  if (items.length === 0) return words('', 'No list yet');
  const positions = [...new Set(items.map(({ position }) => position))].slice(0, LEADING_POSITIONS);
  return positions.map((position) => (
    <Row key={position} top gap={8}>
      <Text variant="label" color="quiet" style={styles.position}>
        {position}
      </Text>
      {words(
        items
          .filter((item) => item.position === position)
          .map(itemName)
          .join(', '),
      )}
    </Row>
  ));
}

/** Two products line by line, each under its own card or, when `stacked`, under its name. */
export function Comparison({ first, second, labels, stacked }: Props & { stacked: boolean }) {
  const pair = [first, second];
  const shared = overlap(labels.label(first), labels.label(second));
  const flagged = (bottle: Candidate, code: string) =>
    labels.fit(bottle).flags.filter((flag) => flag.code === code);
  const codes = (Object.keys(FLAG_NAMES) as FlagCode[]).filter((code) =>
    pair.some((bottle) => flagged(bottle, code).length > 0),
  );
  const scoreOf = (bottle: Candidate, rating: (typeof RATINGS)[number]) =>
    'status' in bottle ? bottle[rating] : null;

  const line = (title: string, cell: (bottle: Candidate) => ReactNode) => (
    <Line key={title} title={title}>
      <Stack style={!stacked && styles.columns}>
        {pair.map((bottle, side) => (
          <Stack key={side} grow={!stacked} gap={4} role="group" aria-label={bottle.name}>
            {stacked && (
              <Text variant="label" color="accent">
                {bottle.name}
              </Text>
            )}
            {cell(bottle)}
          </Stack>
        ))}
      </Stack>
    </Line>
  );

  return (
    <>
      <Outcome first={first} second={second} labels={labels} />
      <RowGroup>
        {codes.map((code) =>
          line(FLAG_NAMES[code], (bottle) =>
            words(
              flagged(bottle, code)
                .map(({ name, position }) => `${name} (${ordinal(position)})`)
                .join('\n'),
              'No flag',
            ),
          ),
        )}
        {RATINGS.filter((rating) => pair.some((bottle) => scoreOf(bottle, rating))).map((rating) =>
          line(RATING_NAMES[rating], (bottle) => {
            const score = scoreOf(bottle, rating);
            return score ? <Stars value={score} /> : words('', 'Not rated');
          }),
        )}
        {line('First five', (bottle) => (
          <FirstFive label={labels.label(bottle)} />
        ))}
        <Line title={`In both (${shared.both.length})`}>{names(shared.both)}</Line>
        {line('Only in one', (bottle) => names(bottle === first ? shared.first : shared.second))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 12 },
  columns: { flexDirection: 'row' },
  position: { minWidth: 10, flexShrink: 0 },
});
