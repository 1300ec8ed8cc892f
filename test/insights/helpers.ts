import { addDays } from '@hair/core/calendar';
import { createReader } from '@hair/core/labels';
import { sample } from '../support/samples';

export const reader = createReader();
export const label = ({ ingredientText }) => reader.read(ingredientText);

export const saved = (kind, changes) => {
  const { id, data } = sample(kind, changes);
  return { ...data, id };
};

/** Its name is its id too. */
export const product = (name, ingredientText = '', more = {}) =>
  saved('product', { id: name, name, ingredientText, ...more });

export const step = (ids, status = 'done') => ({
  ...sample('wash').data.stepsDone[0],
  status,
  products: ids.map((id) => ({ id, name: id })),
});

/** From rows of [result, product ids, days since the wash before], oldest first. */
export function washesOf(rows) {
  let date = '2026-01-01';
  return rows.map(([result, ids, gap = 7]) =>
    saved('wash', { result, date: (date = addDays(date, gap)), stepsDone: [step(ids)] }),
  );
}

export const times = (length, row) => Array.from({ length }, (_, index) => row(index));
