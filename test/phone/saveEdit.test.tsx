import { createClient, newId } from '@hair/client';
import { saveEdit } from '../../apps/mobile/src/services/photos/saveEdit';
import { memoryPorts } from '../support/memoryPorts';
import { sample } from '../support/samples';
import { standInServer } from './standIns/server';

const [old, arrived, chosen] = [newId(), newId(), newId()];

/** Her records after a form saves `typed` over a record that a sync changed while the form was open. */
async function afterSaving(kind, { opened, meanwhile, typed }) {
  const client = await createClient(memoryPorts({ fetch: standInServer({}, []).fetch }));
  await client.signUp({ displayName: 'Imani', email: 'imani@example.com', password: 'satin bonnet sundays' });
  const { records } = client.account.get();
  const id = await records.create(kind, sample(kind, opened).data);
  const inForm = records.get(kind, id);
  await records.update(kind, id, meanwhile);
  await saveEdit(records, kind, inForm, sample(kind, { ...inForm, ...typed }).data);
  client.close();
  return records.observe(kind).get();
}

test('a style’s form keeps a photo and a note that arrived, and revives no photo that went', async () => {
  const styles = await afterSaving('style', {
    opened: { photoIds: [old] },
    meanwhile: { photoIds: [arrived], notes: 'From the tablet' },
    typed: { photoIds: [old, chosen] },
  });
  expect(styles).toMatchObject([{ photoIds: [chosen, arrived], notes: 'From the tablet' }]);
});

test('an entry’s form replaces only the photo that she saw', async () => {
  const entries = await afterSaving('growthEntry', {
    opened: { photoId: old },
    meanwhile: { photoId: arrived, blurred: true },
    typed: { photoId: chosen },
  });
  expect(entries).toMatchObject([
    { photoId: chosen, blurred: false },
    { photoId: arrived, blurred: true, lengthCm: null },
  ]);
});
