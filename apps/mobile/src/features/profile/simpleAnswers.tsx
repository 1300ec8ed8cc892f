import {
  GOAL_NAMES,
  GOALS,
  JOURNEY_NAMES,
  PROTEIN_ANSWER_NAMES,
  type Goal,
  type Journey,
  type ProteinAnswer as Answer,
} from '@hair/core/profile';
import { useToday } from '../../services/time';
import { CardChoice, CheckRow, optionsOf, PickerField, RowGroup, toggled } from '../../ui';
import type { AnswerProps } from './answers';

const PROTEIN_DETAILS: Record<Answer, string> = {
  yes: 'It turns stiff, dry or straw-like after protein.',
  no: 'It feels fine, or stronger.',
  unsure: 'We’ll flag protein only if your porosity is low.',
};

export function ProteinAnswer({ answers, onChange }: AnswerProps) {
  return (
    <CardChoice
      label="Protein sensitivity"
      hideLabel
      options={optionsOf(PROTEIN_ANSWER_NAMES)}
      details={PROTEIN_DETAILS}
      value={answers.proteinSensitive}
      onChange={(proteinSensitive) => onChange({ proteinSensitive })}
    />
  );
}

const JOURNEY_DETAILS: Record<Journey, string> = {
  transitioning: 'Growing out a relaxer, with two textures to care for.',
  big_chop: 'Cut it short and growing it out.',
  maintaining: 'Already natural and keeping it thriving.',
};

const JOURNEY_DATES: Partial<Record<Journey, string>> = {
  transitioning: 'Last relaxer (optional)',
  big_chop: 'Big chop date (optional)',
};

export function JourneyAnswer({ answers, onChange }: AnswerProps) {
  const today = useToday();
  const dateLabel = answers.journey && JOURNEY_DATES[answers.journey];
  return (
    <>
      <CardChoice
        label="Hair journey"
        hideLabel
        options={optionsOf(JOURNEY_NAMES)}
        details={JOURNEY_DETAILS}
        value={answers.journey}
        onChange={(journey) => journey !== answers.journey && onChange({ journey, journeyDate: null })}
      />
      {dateLabel && (
        <PickerField
          mode="date"
          label={dateLabel}
          hint="A rough date is fine."
          max={today}
          value={answers.journeyDate}
          onChange={(journeyDate) => onChange({ journeyDate })}
          onClear={() => onChange({ journeyDate: null })}
        />
      )}
    </>
  );
}

const GOAL_DETAILS: Record<Goal, string> = {
  length: 'Reach your next milestone.',
  fullness: 'More volume and thicker-looking ends.',
  moisture: 'Stay soft between wash days.',
  fewer_split_ends: 'Go longer between trims.',
  retention: 'Keep the length you grow.',
  scalp_health: 'A comfortable scalp with less buildup.',
};

export function GoalsAnswer({ answers: { goals }, onChange }: AnswerProps) {
  return (
    <RowGroup>
      {GOALS.map((goal) => (
        <CheckRow
          key={goal}
          title={GOAL_NAMES[goal]}
          detail={GOAL_DETAILS[goal]}
          value={goals.includes(goal)}
          onChange={() => onChange({ goals: toggled(goals, goal) })}
        />
      ))}
    </RowGroup>
  );
}
