import { takeTurn, type Steps } from '@hair/core/slices';
import type { ClientPorts } from './ports';

/** Does long work a turn at a time, and lets her taps in between. */
export async function betweenTaps<T>(
  steps: Steps<T>,
  { clock, timer }: Pick<ClientPorts, 'clock' | 'timer'>,
): Promise<T> {
  for (;;) {
    await new Promise<void>((resolve) => timer(resolve, 0));
    const step = takeTurn(steps, () => clock.now());
    if (step.done) return step.value;
  }
}
