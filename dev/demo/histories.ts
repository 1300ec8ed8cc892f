import { dayOf } from '@hair/core/calendar';
import type { Demo } from '.';
import { createHistory, ONE_YEAR, sendHistory } from './history';
import { otherHistories } from './history/others';

export async function loadHistories({ context, signIn }: Demo): Promise<void> {
  const today = dayOf(context.clock.now());
  const histories = { imani: createHistory(today, ONE_YEAR), ...otherHistories(today) };
  for (const name of Object.keys(histories) as (keyof typeof histories)[]) {
    await sendHistory(await signIn(name), histories[name]);
  }
}
