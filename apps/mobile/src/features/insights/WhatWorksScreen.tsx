import { washResults, whatToLogNext } from '@hair/core/insights';
import { latestWash } from '@hair/core/wash';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import Share from '@lucide/icons/icons/share';
import { useMemo } from 'react';
import { useDiary, useFindings } from '../../services/insights';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { Button, EmptyState, Later, Loading, Notice, Screen, Section, Text, TextButton } from '../../ui';
import { PatternCard } from '../../widgets/insights/PatternCard';
import { Averages } from './Averages';
import { BestWashes } from './BestWashes';
import { ResultsCard } from './ResultsCard';
import { ShelfCluesSection } from './ShelfCluesSection';

/** The quickest way to one more rated wash: rating the last, if she has not, or else logging another. */
function useNextRating() {
  const nav = useNav();
  const last = latestWash(useRecords('wash'));
  return last?.result === null
    ? { label: 'Rate your last wash', onPress: () => nav.navigate('Wash', { id: last.id }) }
    : { label: 'Log past wash day', onPress: () => nav.navigate('LogWash') };
}

export default function WhatWorksScreen() {
  const nav = useNav();
  const washes = useRecords('wash');
  const results = useMemo(() => washResults(washes), [washes]);
  const nextRating = useNextRating();
  return (
    <Screen
      title="What works"
      subtitle="From your own washes and shelf."
      action={
        <TextButton label="For your stylist" icon={Share} onPress={() => nav.navigate('StylistSummary')} />
      }
    >
      {results.length > 0 ? (
        <ResultsCard results={results} />
      ) : (
        <EmptyState
          title="It starts with one rated wash"
          message="Note the products you use and how each wash turns out. In time you’ll see what goes with your best hair days."
        >
          <Button {...nextRating} />
        </EmptyState>
      )}
      <Later>
        <Averages />
        <BestWashes />
        <Findings />
      </Later>
    </Screen>
  );
}

function Findings() {
  const diary = useDiary();
  const findings = useFindings();
  const nextRating = useNextRating();
  if (!findings) return <Loading label="Reading your labels" />;
  const { patterns, clues } = findings;
  return (
    <>
      {diary.length > 0 && (
        <Section title="Patterns">
          {patterns.length > 0 ? (
            <Text variant="small" color="quiet">
              Only differences that luck would rarely give. They show what goes with your results, not why.
            </Text>
          ) : (
            <Notice icon={NotebookPen} title="No clear pattern yet" message={whatToLogNext(diary)}>
              <TextButton {...nextRating} style={{ marginBottom: -12 }} />
            </Notice>
          )}
          {patterns.map((pattern) => (
            <PatternCard key={pattern.id} pattern={pattern} />
          ))}
        </Section>
      )}
      <ShelfCluesSection clues={clues} />
    </>
  );
}
