import { formatShortDay, type Day } from '@hair/core/calendar';
import type { Style } from '@hair/core/lookbook';

export const styleDates = ({ installDate, takedownDate }: Style, today: Day): string =>
  takedownDate === null
    ? `In since ${formatShortDay(installDate, today)}`
    : `${formatShortDay(installDate, takedownDate)} to ${formatShortDay(takedownDate, today)}`;
