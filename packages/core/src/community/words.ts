import { dayOf, formatNearDay } from '../calendar';
import type { ReportReason, Topic } from './schema';

export const TOPIC_NAMES: Record<Topic, string> = {
  question: 'Question',
  wash_day_win: 'Wash day win',
  product_letdown: 'Product letdown',
  length_check: 'Length check',
};

export const REPORT_REASON_NAMES: Record<ReportReason, string> = {
  unkind: 'Bullying or hair shaming',
  hate: 'Hate or threats',
  spam: 'Spam or selling',
  explicit: 'Sexual or graphic',
  harmful: 'Harmful advice',
  privacy: 'Someone else’s photo or details',
  other: 'Something else',
};

export const DELETED_MEMBER = 'deleted member';

/** "Just now", "5 min ago", "3 hr ago", and after a day, "Yesterday" or the date. */
export function formatAge(instant: number, now: number): string {
  const minutes = Math.floor((now - instant) / 60_000);
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} hr ago`;
  return formatNearDay(dayOf(instant), dayOf(now));
}
