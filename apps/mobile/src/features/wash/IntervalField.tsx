import { MAX_INTERVAL_DAYS } from '@hair/core/wash';
import { Stepper } from '../../ui';
import { describeInterval } from './words';

export function IntervalField(props: { value: number; onChange: (days: number) => void }) {
  return (
    <Stepper
      label="Days between washes"
      min={1}
      max={MAX_INTERVAL_DAYS}
      format={describeInterval}
      {...props}
    />
  );
}
