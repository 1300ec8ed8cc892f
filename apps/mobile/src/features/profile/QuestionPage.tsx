import { useState, type ComponentProps } from 'react';
import { useToday } from '../../services/time';
import { Button, FieldError, Screen, Stack, Text } from '../../ui';
import type { AnswerProps } from './answers';
import { problemWith, type Question } from './questions';

interface Props extends AnswerProps, Pick<ComponentProps<typeof Screen>, 'action' | 'onBack' | 'children'> {
  question: Question;
  submitLabel: string;
  onSubmit: () => unknown;
}

export function QuestionPage({
  question,
  answers,
  onChange,
  submitLabel,
  onSubmit,
  children,
  ...screen
}: Props) {
  const [tried, setTried] = useState(false);
  const problem = problemWith(question, answers, useToday());
  return (
    <Screen
      {...screen}
      footer={
        <>
          <FieldError message={tried ? problem : undefined} />
          <Button label={submitLabel} onPress={problem ? () => setTried(true) : onSubmit} />
        </>
      }
    >
      {children}
      <Stack gap={8} style={{ marginVertical: 4 }}>
        <Text variant="title" level={1}>
          {question.title}
        </Text>
        <Text color="quiet">{question.hint}</Text>
      </Stack>
      <question.Answer answers={answers} onChange={onChange} />
    </Screen>
  );
}
