import { formatDay, formatMonth, type Day } from '../calendar';
import { formatChange, formatLength, growthPerMonth, measurementsOf, type GrowthEntry } from '../growth';
import { FAMILY_NAMES, ingredientName } from '../ingredients';
import type { Reader } from '../labels';
import { GOAL_NAMES, JOURNEY_NAMES, type Profile } from '../profile';
import type { Saved } from '../records';
import { count, listOf } from '../text';
import { newestWashFirst, planOfRoutine, type Routine, type Wash } from '../wash';
import type { Shelf } from './diary';
import type { Pattern } from './patterns';
import { describePattern } from './words';

interface Facts {
  profile: Profile;
  shelf: Shelf;
  routines: readonly Saved<Routine>[];
  washes: readonly Wash[];
  /** In date order. */
  growth: readonly GrowthEntry[];
  patterns: readonly Pattern[];
  ingredient: Reader['ingredient'];
}

export interface SummaryPart {
  title: string;
  lines: string[];
}

const MOST_NAMED = 8;
const MOST_PATTERNS = 4;
const RECENT_WASHES = 12;

const PROTEIN = { yes: 'protein sensitive', no: 'not protein sensitive', unsure: 'not sure about protein' };

const firstFew = (names: string[]) =>
  names.length > MOST_NAMED
    ? [...names.slice(0, MOST_NAMED), `and ${names.length - MOST_NAMED} more`]
    : names;

function hairLines({ curlPattern, porosity, proteinSensitive, journey, journeyDate, goals }: Profile) {
  const since = journey === 'transitioning' ? ', last relaxer in' : ' in';
  const when = journeyDate && journey !== 'maintaining' ? `${since} ${formatMonth(journeyDate)}` : '';
  return [
    `${curlPattern}, ${porosity} porosity, ${PROTEIN[proteinSensitive]}`,
    JOURNEY_NAMES[journey] + when,
    goals.length > 0 ? `Goals: ${listOf(goals.map((goal) => GOAL_NAMES[goal].toLowerCase()))}` : '',
  ];
}

/** Never cut short: her stylist needs every one. */
const dislikeLine = ({ profile, ingredient }: Facts) =>
  [
    ...profile.dislikedFamilies.map((family) => FAMILY_NAMES[family]),
    ...profile.dislikedIngredientIds.flatMap((id) => ingredient(id) ?? []).map(ingredientName),
    ...profile.dislikedWords,
  ].join(', ');

/** The routine that she has done most lately. */
function routineLines({ routines, washes, shelf }: Facts) {
  const recent = [...washes].sort(newestWashFirst).slice(0, RECENT_WASHES);
  const uses = ({ id }: Saved<Routine>) => recent.filter(({ routineId }) => routineId === id).length;
  const [usual] = [...routines].sort((a, b) => uses(b) - uses(a));
  if (!usual) return [];
  return [
    `${usual.name}, every ${usual.intervalDays === 1 ? 'day' : count(usual.intervalDays, 'day')}`,
    ...planOfRoutine(usual, shelf).stepsDone.map(({ title, products }, index) =>
      [`${index + 1}. ${title}`, listOf(products.map(({ name }) => name))].filter(Boolean).join(': '),
    ),
  ];
}

function growthLines({ growth, profile: { units } }: Facts, today: Day) {
  const measured = growth.filter(({ lengthCm }) => lengthCm !== null).at(-1)?.measured;
  const series = measured ? measurementsOf(growth, measured) : [];
  const [latest, pace] = [series.at(-1), growthPerMonth(series) ?? 0];
  const trim = growth.filter(({ trimmed }) => trimmed).at(-1);
  return [
    latest ? `${formatLength(latest.cm, units)} ${measured} on ${formatDay(latest.date, today)}` : '',
    pace > 0 ? `Pace: ${formatChange(pace, units).toLowerCase()} a month` : '',
    trim ? `Last trim logged on ${formatDay(trim.date, today)}` : '',
  ];
}

/** What her stylist would ask, in her own voice. Parts with nothing to say are left out. */
export function stylistSummary(facts: Facts, today: Day): SummaryPart[] {
  const grails = facts.shelf.flatMap(({ holyGrail, brand, name }) =>
    holyGrail ? `${brand} ${name}`.trim() : [],
  );
  return [
    { title: 'My hair', lines: hairLines(facts.profile) },
    { title: 'My hair dislikes', lines: [dislikeLine(facts)] },
    { title: 'My routine', lines: routineLines(facts) },
    { title: 'My holy grails', lines: firstFew([...new Set(grails)].sort()) },
    { title: 'My growth', lines: growthLines(facts, today) },
    {
      title: 'What goes with my results (out of 5)',
      lines: facts.patterns.slice(0, MOST_PATTERNS).map(describePattern),
    },
  ]
    .map(({ title, lines }) => ({ title, lines: lines.filter(Boolean) }))
    .filter(({ lines }) => lines.length > 0);
}

export const summaryText = (parts: readonly SummaryPart[]): string =>
  parts.map(({ title, lines }) => [`${title}:`, ...lines].join('\n')).join('\n\n');
