import { patternTitle, sideNames } from '@hair/core/insights';
import { useState } from 'react';
import { useFindings } from '../../services/insights';
import { Card, ChipChoice, EmptyState, ListScreen, Loading, Screen } from '../../ui';
import { Direction, Evidence } from '../../widgets/insights/PatternCard';
import { RatedWashRow } from './RatedWashRow';

export default function PatternScreen({ id }: { id: string }) {
  const findings = useFindings();
  const [side, setSide] = useState<'washes' | 'others'>('washes');
  const pattern = findings?.patterns.find((each) => each.id === id);

  if (!pattern) {
    return (
      <Screen title="Pattern">
        {findings ? (
          <EmptyState
            title="Your washes don’t show this one"
            message="Patterns are worked out afresh each time you log or rate a wash, so one can fade."
          />
        ) : (
          <Loading label="Reading your labels" />
        )}
      </Screen>
    );
  }

  const [having, lacking] = sideNames(pattern);
  return (
    <ListScreen
      title={patternTitle(pattern)}
      items={[...pattern[side]].reverse()}
      renderItem={(rated) => <RatedWashRow rated={rated} />}
    >
      <Card>
        <Direction pattern={pattern} />
        <Evidence pattern={pattern} />
      </Card>
      <ChipChoice<typeof side>
        label="The washes behind it"
        options={[
          { value: 'washes', label: `${having} (${pattern.washes.length})` },
          { value: 'others', label: `${lacking} (${pattern.others.length})` },
        ]}
        value={side}
        onChange={setSide}
      />
    </ListScreen>
  );
}
