export const product = (fields = {}) => ({
  name: 'Curl cream',
  brand: '',
  category: 'cream',
  catalogId: null,
  barcode: null,
  ingredientText: 'Water, Glycerin',
  corrections: [],
  moisture: null,
  slip: null,
  hold: null,
  holyGrail: false,
  status: 'in_use',
  addedAt: 0,
  ...fields,
});

export const style = (fields = {}) => ({
  styleName: 'Box braids',
  installDate: '2026-03-01',
  takedownDate: null,
  plannedTakedownDate: null,
  pausesWashDay: false,
  photoIds: [],
  notes: '',
  keepRating: null,
  ...fields,
});

export const stamp = (time: number) => time.toString(16).padStart(12, '0') + '00000000';

export const shelfOf = (device) =>
  device.records
    .observe('product')
    .get()
    .map(({ name }) => name)
    .sort();
