import { daysBetween, formatShortDay, formatWeekday, type Day } from '@hair/core/calendar';
import { count } from '@hair/core/text';
import { currentStep, washName, type NextWash, type Run } from '@hair/core/wash';

interface Words {
  label: string;
  headline: string;
  detail: string;
}

export function describeRun(run: Run): Words {
  const step = currentStep(run);
  return {
    label: 'Wash day in progress',
    headline: step ? `Step ${run.position + 1} of ${run.stepsDone.length}` : 'Nearly done',
    detail: `${step?.title ?? 'Ready to finish'} · ${washName(run)}`,
  };
}

export function describeCountdown(next: NextWash | undefined, today: Day): Words {
  if (!next) {
    return {
      label: 'Wash day',
      headline: 'No wash yet',
      detail: 'Start one, or log your last to begin the countdown.',
    };
  }
  const { date, routineName, awaitsTakedown } = next;
  const label = 'Next wash day';
  const days = daysBetween(today, date);
  const when = Math.abs(days) < 7 ? formatWeekday(date) : formatShortDay(date, today);
  const and = (first: string) =>
    [first, awaitsTakedown ? 'After takedown' : routineName].filter(Boolean).join(' · ');
  if (days >= 0)
    return { label, headline: ['Today', 'Tomorrow'][days] ?? `In ${days} days`, detail: and(when) };
  if (awaitsTakedown) return { label, headline: 'After takedown', detail: `You planned it for ${when}` };
  return { label, headline: `${count(-days, 'day')} overdue`, detail: and(`Was due ${when}`) };
}
