import { chanceAmong } from './chance';
import { comparisonsOf, FEWEST_WASHES, type Comparison, type Factor } from './comparisons';
import { averageResult, fileUnder, type Diary, type LabelOf } from './diary';
import { driftIn } from './drift';
import { chanceOfStrength, strengthBeside, type Column } from './rivals';

export interface Pattern extends Comparison {
  id: string;
  better: boolean;
  /** The washes without it. */
  others: Diary;
  /** Products that come and go with it so often that they would explain the results about as well. */
  tangled: Factor[];
}

/** The chance, over all comparisons together, of showing a pattern to someone who has none. */
const FALSE_ALARMS = 0.04;

/** How the kinds share that chance. Products get most, since they are what she can best act on. */
const SHARES: Record<Factor['kind'], number> = { product: 0.75, family: 0.17, gap: 0.08 };

/** In stars. Years of washes can prove a difference too small to be worth her attention. */
const SMALLEST_DIFFERENCE = 0.3;

/** The t statistics at which something is a possible explanation, and at which it holds up beside others. */
const POSSIBLE = 2;
const HOLDS = 2.5;

/** A yearly wave can mimic most of any one stretch of washes, so a stricter test would leave few real patterns. */
const OUTLASTS_SEASON = 2.75;

const resultsOf = (washes: Diary) => washes.map(({ result }) => result);

/** Each comparison with its chance, and the most that it may be: Bonferroni's correction, weighted by kind. */
function tested(comparisons: readonly Comparison[]) {
  const kinds = fileUnder(comparisons, ({ lead }) => [lead.kind]);
  const shared = [...kinds.keys()].reduce((sum, kind) => sum + SHARES[kind], 0);
  return [...fileUnder(comparisons, ({ among }) => [among])].flatMap(([among, those]) => {
    const chanceOf = chanceAmong(resultsOf(among));
    return those.map((comparison) => {
      const { kind } = comparison.lead;
      const allowed = (FALSE_ALARMS * SHARES[kind]) / shared / (kinds.get(kind)?.length ?? 1);
      return { comparison, allowed, chance: chanceOf(resultsOf(comparison.washes)) };
    });
  });
}

function columnOf({ washes, among }: Comparison, diary: Diary): Column {
  const [inside, known] = [new Set(washes), among === diary ? undefined : new Set(among)];
  const neutral = washes.length / among.length;
  return diary.map((wash) => (known && !known.has(wash) ? neutral : Number(inside.has(wash))));
}

/** How many washes there are to tell two splits apart by. */
function washesApart(a: Column, b: Column): number {
  const differing = a.filter((value, at) => value !== b[at]).length;
  return Math.min(differing, a.length - differing);
}

function othersOf({ washes, among }: Comparison): Diary {
  const inside = new Set(washes);
  return among.filter((wash) => !inside.has(wash));
}

const differenceIn = (comparison: Comparison) =>
  averageResult(comparison.washes) - averageResult(othersOf(comparison));

/** The same pattern, told of the product that was in all the other washes, if there is one. */
export function fromOtherSide(pattern: Pattern): Pattern {
  const { lead, same, washes, others, better } = pattern;
  const [rival, ...company] = pattern.opposite;
  return rival?.kind === 'product'
    ? {
        ...pattern,
        lead: rival,
        same: company,
        opposite: [lead, ...same],
        washes: others,
        others: washes,
        better: !better,
      }
    : pattern;
}

/** Of two products that she strictly swaps, the one that goes with better results leads. */
function patternOf(comparison: Comparison, tangled: Factor[]): Pattern {
  const better = differenceIn(comparison) > 0;
  const pattern = { ...comparison, tangled, id: comparison.lead.id, others: othersOf(comparison), better };
  const told = better ? pattern : fromOtherSide(pattern);
  return { ...told, id: told.lead.id };
}

/** A comparison that would look real if it were the only one made. */
interface Candidate {
  comparison: Comparison;
  /** It still does once all the others are allowed for. */
  passes: boolean;
  allowed: number;
  column: Column;
  strength: number;
  /** What is left of its strength when rivals are held level. */
  beside: (rivals: Column[]) => number;
  tangled: Factor[];
}

/** `findPatterns` in short steps, for a caller that must not keep her waiting. */
export function* patternSteps(diary: Diary, labelOf: LabelOf): Generator<void, Pattern[]> {
  const results = resultsOf(diary);
  const comparisons = yield* comparisonsOf(diary, labelOf);
  yield;

  const candidates: Candidate[] = [];
  for (const { comparison, chance, allowed } of tested(comparisons)) {
    if (chance > FALSE_ALARMS) continue;
    yield;
    const column = columnOf(comparison, diary);
    const alone = strengthBeside(results, column, []);
    candidates.push({
      comparison,
      passes: chance <= allowed,
      allowed,
      column,
      strength: Math.abs(alone),
      beside: (rivals) => Math.sign(alone) * strengthBeside(results, column, rivals),
      tangled: [],
    });
  }
  candidates.sort((a, b) => b.strength - a.strength);

  const isSlight = ({ comparison }: Candidate) => Math.abs(differenceIn(comparison)) < SMALLEST_DIFFERENCE;

  const products = candidates.filter(({ comparison }) => comparison.lead.kind === 'product');
  const mirrorsProduct = ({ comparison, column, beside }: Candidate) =>
    comparison.lead.kind === 'family' &&
    products.some(
      (product) => washesApart(column, product.column) < FEWEST_WASHES || beside([product.column]) < HOLDS,
    );

  // Whatever she happened to own in her better months would otherwise get the credit for them.
  const { trend, season } = driftIn(diary);
  const followsTrend = ({ beside, allowed }: Candidate) =>
    trend !== undefined && chanceOfStrength(Math.max(0, beside(trend)), diary.length - 3) > allowed;
  const followsSeason = ({ beside }: Candidate) => season !== undefined && beside(season) < OUTLASTS_SEASON;
  const doubts = [isSlight, mirrorsProduct, followsTrend, followsSeason];

  const kept: Candidate[] = [];
  for (const candidate of candidates) {
    yield;
    if (!candidate.passes || doubts.some((applies) => applies(candidate))) continue;
    if (kept.length === 0 || candidate.beside(kept.map(({ column }) => column)) >= HOLDS) {
      kept.push(candidate);
    } else if (products.includes(candidate)) {
      const { lead, same } = candidate.comparison;
      kept
        .find(({ beside }) => beside([candidate.column]) < POSSIBLE)
        ?.tangled.push(lead, ...same.filter(({ kind }) => kind === 'product'));
    }
  }
  return kept.map(({ comparison, tangled }) => patternOf(comparison, tangled));
}

/** What goes with better or worse results, strongest first. docs/insights.md gives the method. */
export function findPatterns(diary: Diary, labelOf: LabelOf): Pattern[] {
  const steps = patternSteps(diary, labelOf);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
