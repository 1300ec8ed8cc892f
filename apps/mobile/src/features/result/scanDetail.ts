import { dayOf, formatNearDay, type Day } from '@hair/core/calendar';
import type { Scan } from '@hair/core/shelf';

const OPENING = 48;

/** When she checked it, with the brand or, to tell unnamed labels apart, how the list begins. */
export function scanDetail({ name, brand, ingredientText, createdAt }: Scan, today: Day): string {
  const opening = ingredientText.slice(0, OPENING).replace(/\s+/g, ' ').trim();
  const clue = name ? brand : `${opening}${ingredientText.length > OPENING ? '…' : ''}`;
  return [formatNearDay(dayOf(createdAt), today), clue].filter(Boolean).join(' · ');
}
