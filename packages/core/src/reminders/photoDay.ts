import { addMonths, daysBetween, startOfMonth, type Day } from '../calendar';

/**
 * The next monthly anniversary of her latest entry, today included, or with no entry the next 1st.
 * Months are counted from the entry, so a photo on the 31st returns to the 31st after February.
 */
export function nextPhotoDay(entries: readonly { date: Day }[], today: Day): Day {
  const latest = entries.reduce((day, { date }) => (date > day ? date : day), '');
  const from = latest || addMonths(startOfMonth(today), -1);
  let months = Math.max(1, Math.floor(daysBetween(from, today) / 31));
  while (addMonths(from, months) < today) months++;
  return addMonths(from, months);
}
