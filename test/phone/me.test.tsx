import { accountRoutes } from '@hair/core/accounts';
import { exportRoutes } from '@hair/core/export';
import { photoRoutes } from '@hair/core/photos';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { sample } from '../support/samples';
import { openApp } from './support/openApp';

const open = (path, replies = []) => openApp({ path, member: {}, records: [sample('profile')], replies });
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('a build with no provider says that purchases are unavailable, even with no signal', async () => {
  await open('premium');
  expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('Restore purchases')).toBeNull();
});

test('the export goes to the share sheet, after a word about a photo that is still on its way', async () => {
  const { platform } = await open('me/export', [
    [photoRoutes.inventory, () => ({ stored: [], awaited: ['on-her-tablet'] })],
    [exportRoutes.link, () => ({ path: '/export/file?signature=s' })],
  ]);
  await press('Export everything');
  expect(await screen.findByText(/1 photo has yet to be uploaded/)).toBeOnTheScreen();
  await press('Export anyway');
  await screen.findByText('Your export is made');
  expect(platform.device.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining('/api/export/file?signature=s') }),
  );
});

test('shared files leave the phone with her account', async () => {
  const { platform } = await open('me/delete', [[accountRoutes.delete, () => ({ ok: true })]]);
  await userEvent.paste(await screen.findByLabelText('Password'), 'satin bonnet sundays');
  await press('Delete my account');
  expect(platform.device.clearShared).not.toHaveBeenCalled();
  await press('Delete for good');
  await waitFor(() => expect(platform.device.clearShared).toHaveBeenCalled());
  expect(await screen.findByText(/Your account is deleted/)).toBeOnTheScreen();
});
