import {
  POROSITY_NAMES,
  POROSITY_QUIZ,
  porosityFrom,
  type Porosity,
  type PorositySign,
} from '@hair/core/profile';
import { useState } from 'react';
import { Button, CardChoice, ChipChoice, optionsOf, Sheet, Stack } from '../../ui';
import type { AnswerProps } from './answers';

const DETAILS: Record<Porosity, string> = {
  low: 'Slow to get wet and slow to dry. Products sit on top.',
  normal: 'Takes in moisture easily and holds on to it.',
  high: 'Soaks everything up, then dries out fast.',
  unknown: 'You can come back to this any time.',
};

export function PorosityAnswer({ answers, onChange }: AnswerProps) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <CardChoice
        label="Porosity"
        hideLabel
        options={optionsOf(POROSITY_NAMES)}
        details={DETAILS}
        value={answers.porosity}
        onChange={(porosity) => onChange({ porosity })}
      />
      <Button label="Help me work it out" variant="soft" onPress={() => setAsking(true)} />
      {asking && (
        <Quiz
          onClose={() => setAsking(false)}
          onResult={(porosity) => {
            setAsking(false);
            return onChange({ porosity });
          }}
        />
      )}
    </>
  );
}

function Quiz({ onClose, onResult }: { onClose: () => void; onResult: (porosity: Porosity) => unknown }) {
  const [signs, setSigns] = useState<Record<string, PorositySign>>({});
  const given = Object.values(signs);
  const complete = given.length === POROSITY_QUIZ.length;
  const result = porosityFrom(given);
  return (
    <Sheet
      title="Think of your last wash day"
      onClose={onClose}
      footer={
        <Button
          label={complete ? `Sounds like ${result} porosity` : 'Answer all three'}
          disabled={!complete}
          onPress={() => onResult(result)}
        />
      }
    >
      <Stack gap={20}>
        {POROSITY_QUIZ.map(({ question, answers }) => (
          <ChipChoice
            key={question}
            label={question}
            options={optionsOf(answers)}
            value={signs[question]}
            onChange={(sign) => setSigns({ ...signs, [question]: sign })}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
