import { daysBetween, type Day } from '../calendar';
import type { Style } from './schema';

/** The style that is in today. If she left several open, the one installed last. */
export function wornStyle<S extends Style>(styles: readonly S[], today: Day): S | undefined {
  return styles
    .filter(
      ({ installDate, takedownDate }) =>
        installDate <= today && (takedownDate === null || takedownDate > today),
    )
    .sort((a, b) => daysBetween(a.installDate, b.installDate))[0];
}

const NAMED_FOR = /^(African|Bantu|Dutch|French|Fulani|Ghana|Havana|Marley|Nubian|Senegalese|Sisterlocks)\b/;

/** "Day 5 in mini twists". The install date is day 1. */
export function describeWorn({ styleName, installDate }: Style, today: Day): string {
  const rest = styleName.slice(1);
  const keepsCapitals = NAMED_FOR.test(styleName) || rest !== rest.toLowerCase();
  return `Day ${daysBetween(installDate, today) + 1} in ${keepsCapitals ? styleName : styleName.toLowerCase()}`;
}
