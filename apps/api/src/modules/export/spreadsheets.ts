import { WEEKDAYS } from '@hair/core/calendar';
import { TOPIC_NAMES } from '@hair/core/community';
import { lengthIn, MEASURED_NAMES, POINT_NAMES, type Unit } from '@hair/core/growth';
import { FAMILY_NAMES } from '@hair/core/ingredients';
import { GOAL_NAMES, JOURNEY_NAMES, POROSITY_NAMES, PROTEIN_ANSWER_NAMES } from '@hair/core/profile';
import { CATEGORY_NAMES, STATUS_NAMES, type Bottle } from '@hair/core/shelf';
import { STEP_NAMES, type Wash, type WashStep } from '@hair/core/wash';
import { csv, type Columns } from './csv';
import type { HerData } from './herData';

const sorted = <Row>(rows: readonly Row[] | undefined, key: keyof Row): Row[] =>
  (rows ?? []).toSorted((one, other) => Number(one[key] > other[key]) - Number(one[key] < other[key]));

const list = (items: (string | undefined)[]) => items.filter(Boolean).join(', ');
const length = (cm: number | null, unit: Unit) => (cm === null ? null : lengthIn(cm, unit));
const stepsOf = (wash: Wash, status: WashStep['status']) =>
  wash.stepsDone.filter((step) => step.status === status);

const BOTTLE: Columns<Bottle> = {
  Name: (bottle) => bottle.name,
  Brand: (bottle) => bottle.brand,
  Category: (bottle) => CATEGORY_NAMES[bottle.category],
  Barcode: (bottle) => bottle.barcode,
};

/** Each table of the export, by file name, in the words that the app uses. */
export const SPREADSHEETS: Record<string, (her: HerData) => string> = {
  profile: ({ member, records, dislikedIngredients }) =>
    csv(records.profile ?? [], {
      Name: () => member.displayName,
      Email: () => member.email,
      'Curl pattern': (profile) => profile.curlPattern,
      Porosity: (profile) => POROSITY_NAMES[profile.porosity],
      'Protein sensitive': (profile) => PROTEIN_ANSWER_NAMES[profile.proteinSensitive],
      Journey: (profile) => JOURNEY_NAMES[profile.journey],
      'Journey began': (profile) => profile.journeyDate,
      Goals: (profile) => list(profile.goals.map((goal) => GOAL_NAMES[goal])),
      'Goal length (cm)': (profile) => length(profile.goalLengthCm, 'cm'),
      Dislikes: ({ dislikedFamilies, dislikedWords }) =>
        list([
          ...dislikedIngredients,
          ...dislikedFamilies.map((family) => FAMILY_NAMES[family]),
          ...dislikedWords,
        ]),
    }),

  shelf: ({ records }) =>
    csv(sorted(records.product, 'addedAt'), {
      ...BOTTLE,
      Status: (product) => STATUS_NAMES[product.status],
      'Holy grail': (product) => product.holyGrail,
      Moisture: (product) => product.moisture,
      Slip: (product) => product.slip,
      Hold: (product) => product.hold,
      'Added (UTC)': (product) => new Date(product.addedAt),
      Ingredients: (product) => product.ingredientText,
    }),

  'product-checks': ({ records }) =>
    csv(sorted(records.scan, 'createdAt'), {
      'Checked (UTC)': (scan) => new Date(scan.createdAt),
      ...BOTTLE,
      Ingredients: (scan) => scan.ingredientText,
    }),

  routines({ records }) {
    const names = new Map(records.product?.map(({ id, name }) => [id, name]));
    const steps = sorted(records.routine, 'name').flatMap((routine) =>
      routine.steps.map((step, index) => ({ ...step, routine, number: index + 1 })),
    );
    return csv(steps, {
      Routine: (step) => step.routine.name,
      'Every (days)': (step) => step.routine.intervalDays,
      Step: (step) => step.number,
      Title: (step) => step.title,
      Kind: (step) => STEP_NAMES[step.kind],
      Minutes: (step) => step.targetMinutes,
      Products: (step) => list(step.productIds.map((id) => names.get(id))),
    });
  },

  'wash-days': ({ records }) =>
    csv(sorted(records.wash, 'date'), {
      Date: (wash) => wash.date,
      Routine: (wash) => wash.routineName,
      Minutes: (wash) => wash.durationMin,
      Result: (wash) => wash.result,
      'Steps done': (wash) => list(stepsOf(wash, 'done').map(({ title }) => title)),
      'Steps skipped': (wash) => list(stepsOf(wash, 'skipped').map(({ title }) => title)),
      Products: (wash) =>
        list(stepsOf(wash, 'done').flatMap(({ products }) => products.map(({ name }) => name))),
      Note: (wash) => wash.note,
    }),

  habits: ({ records }) =>
    csv(sorted(records.habit, 'createdAt'), {
      Habit: (habit) => habit.title,
      Goal: (habit) => habit.goal && GOAL_NAMES[habit.goal],
      Days: (habit) => list(WEEKDAYS.filter((_name, weekday) => habit.weekdays.includes(weekday))),
      Active: (habit) => habit.active,
    }),

  'habit-checks'({ records }) {
    const titles = new Map(records.habit?.map(({ id, title }) => [id, title]));
    const done = records.habitCheck?.filter((check) => check.done && titles.has(check.habitId));
    return csv(sorted(done, 'date'), {
      Date: (check) => check.date,
      Habit: (check) => titles.get(check.habitId),
    });
  },

  growth: ({ records, photos }) =>
    csv(sorted(records.growthEntry, 'date'), {
      Date: (entry) => entry.date,
      'Length (cm)': (entry) => length(entry.lengthCm, 'cm'),
      'Length (in)': (entry) => length(entry.lengthCm, 'in'),
      Measured: (entry) => (entry.lengthCm === null ? null : MEASURED_NAMES[entry.measured]),
      Reaches: (entry) => entry.point && POINT_NAMES[entry.point],
      Trimmed: (entry) => entry.trimmed,
      Note: (entry) => entry.note,
      Photo: (entry) => entry.photoId && photos.get(entry.photoId)?.file,
    }),

  styles: ({ records, photos }) =>
    csv(sorted(records.style, 'installDate'), {
      Style: (style) => style.styleName,
      Installed: (style) => style.installDate,
      'Taken down': (style) => style.takedownDate,
      'Planned takedown': (style) => style.plannedTakedownDate,
      'Keep rating': (style) => style.keepRating,
      Notes: (style) => style.notes,
      Photos: (style) => list(style.photoIds.map((id) => photos.get(id)?.file)),
    }),

  posts: ({ community }) =>
    csv(community.posts, {
      'Posted (UTC)': (post) => post.createdAt,
      Topic: (post) => TOPIC_NAMES[post.topic],
      Title: (post) => post.title,
      Text: (post) => post.body,
      Photos: (post) => list(post.images.map(({ file }) => file)),
    }),

  replies: ({ community }) =>
    csv(community.replies, {
      'Posted (UTC)': (reply) => reply.createdAt,
      Text: (reply) => reply.body,
      'Marked helpful': (reply) => reply.helpful,
    }),
};
