import { randomUUID } from 'node:crypto';
import { barcodeRoute, submitProductRoute } from '@hair/core/catalogue';
import { editorRoutes } from '@hair/core/catalogue/editing';

let issued = 0;

/** A valid barcode that no other product has. */
export function newBarcode(): string {
  const digits = `1999${String(++issued).padStart(8, '0')}`;
  const sum = [...digits].reduce((total, digit, place) => total + Number(digit) * (place % 2 ? 3 : 1), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

export const LIST = 'Water, Glycerin, Cetearyl Alcohol, Panthenol, Fragrance';

export const facts = (changes = {}) => ({
  barcode: newBarcode(),
  name: 'Whipped Curl Cream',
  brand: 'Sample Naturals',
  category: 'cream',
  ingredientText: LIST,
  ...changes,
});

const sendVia = (route) => async (caller, changes?) => {
  const [id, body] = [randomUUID(), facts(changes)];
  await caller.call(route, { params: { id }, body });
  return { id, ...body };
};

export const submit = sendVia(submitProductRoute);
export const add = sendVia(editorRoutes.addProduct);

export const correct = (editor, { id }, body) =>
  editor.call(editorRoutes.correctProduct, { params: { id }, body });

export const review = (editor, { id }, from, to, replaces?) =>
  editor.call(editorRoutes.review, { params: { id }, body: { from, to, replaces } });

export const saveIngredient = (editor, id, body) =>
  editor.call(editorRoutes.saveIngredient, { params: { id }, body });

export const lookUp = async (caller, code) => (await caller.call(barcodeRoute, { params: { code } })).product;
