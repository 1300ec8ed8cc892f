import { count, listOf } from '@hair/core/text';
import { formatMinutes, type Routine, type Wash, type WashStep } from '@hair/core/wash';

const line = (...parts: (string | false)[]) => parts.filter(Boolean).join(' · ');

export const describeInterval = (days: number): string => (days === 1 ? 'Every day' : `Every ${days} days`);

/** "5 steps · Every 7 days" */
export const describeRoutine = ({ steps, intervalDays }: Routine): string =>
  line(count(steps.length, 'step'), describeInterval(intervalDays));

export const productNames = (products: WashStep['products']): string =>
  listOf(products.map(({ name }) => name));

/** "30 min · Honey Hair Mask" */
export const describeStep = ({
  targetMinutes,
  products,
}: Pick<WashStep, 'targetMinutes' | 'products'>): string =>
  line(targetMinutes !== null && formatMinutes(targetMinutes), productNames(products));

/** "4 of 5 steps · 1 hr 15 min" */
export function describeWash({ stepsDone, durationMin }: Wash): string {
  const done = stepsDone.filter(({ status }) => status === 'done').length;
  const steps = count(stepsDone.length, 'step');
  return line(
    stepsDone.length > 0 && (done < stepsDone.length ? `${done} of ${steps}` : steps),
    durationMin !== null && formatMinutes(durationMin),
  );
}
