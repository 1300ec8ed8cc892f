import { barcodeRoute, submitProductRoute } from '@hair/core/catalogue';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { CameraDeniedError } from '../../apps/mobile/src/ports/photos';
import { sample } from '../support/samples';
import { standInPhotos } from './standIns/photos';
import { openApp } from './support/openApp';

const barcode = '0412345678903';
const LIST = 'Water, Glycerin, Hydrolyzed Silk';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name, disabled: false }));
const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function open(path, records = [], ports = {}) {
  const submitted = [];
  const replies = [
    [barcodeRoute, () => ({ product: null })],
    [submitProductRoute, (facts) => (submitted.push(facts), { ok: true })],
  ];
  const { platform, server } = await openApp({
    path,
    member: {},
    records: [sample('profile'), ...records],
    replies,
    ...ports,
  });
  const shelved = () => server.pushed.findLast(({ kind }) => kind === 'product')?.data;
  return { platform, submitted, shelved };
}

test('a denied camera leaves paste, type and the gallery', async () => {
  const photos = { ...standInPhotos(), choose: () => Promise.reject(new CameraDeniedError()) };
  await open('scan?mode=label', [], { photos });
  await press('Take photo');
  await screen.findByText('The camera is off for this app');
  for (const name of ['Type the list', 'Gallery']) expect(screen.getByRole('button', { name })).toBeEnabled();
  await press('Paste the list');
  expect(screen.getByRole('radio', { name: 'Paste' })).toBeChecked();
});

test('saving while a photo is being read waits for its list, and stays if there is none', async () => {
  const { platform, submitted } = await open(`scan/new?barcode=${barcode}&name=Custard`);
  let finish;
  jest
    .spyOn(platform.readers, 'readText')
    .mockImplementation(() => new Promise((resolve) => (finish = resolve)));

  for (const [text, next] of [
    ['', 'We found nothing new to read'],
    [LIST, 'Avoid for your hair'],
  ]) {
    await press('Photograph the ingredients');
    await press('Use photo');
    await screen.findByText('Reading the label');
    await press('Save to shelf');
    await act(async () => finish(text));
    await screen.findByText(next);
  }
  await waitFor(() => expect(submitted).toMatchObject([{ barcode, ingredientText: LIST }]));
});

test.each([
  ['editing it', 'products/hers/edit', ['Save']],
  ['scanning it again', `scan/new?barcode=${barcode}`, ['Check ingredients', 'Update my shelf']],
])('a list added to a barcode by %s reaches the editors', async (_way, path, buttons) => {
  const { submitted } = await open(path, [sample('product', { id: 'hers', barcode, ingredientText: '' })]);
  await fill('Ingredients', LIST);
  for (const name of buttons.slice(0, -1)) await press(name);
  await screen.findByText(/shared with our editors/);
  await press(buttons.at(-1));
  await waitFor(() => expect(submitted).toMatchObject([{ barcode, ingredientText: LIST }]));
});

test('a correction on a result can join those on her shelf, and is not shared', async () => {
  const bottle = { barcode, ingredientText: 'Water, Qzx 77, Zzyv' };
  const [old, added] = [
    { text: 'Qzx 77', ingredientId: 'glycerin' },
    { text: 'Zzyv', ingredientId: 'dimethicone' },
  ];
  const { submitted, shelved } = await open('scans/hers', [
    sample('product', { ...bottle, corrections: [old] }),
    sample('scan', { ...bottle, id: 'hers', corrections: [added] }),
  ]);
  await press('Update my shelf');
  await screen.findByRole('button', { name: 'Go to shelf' });
  await waitFor(() => expect(shelved().corrections).toEqual([old, added]));
  expect(submitted).toEqual([]);
});
