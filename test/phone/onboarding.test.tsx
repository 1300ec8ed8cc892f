import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { openApp } from './support/openApp';

test('she signs up, describes her hair and arrives at Home, and her profile is sent', async () => {
  const user = userEvent.setup();
  const press = async (role, name) => user.press(await screen.findByRole(role, { name }));
  const { platform, server } = await openApp();

  await press('button', 'Create account');
  await user.type(await screen.findByLabelText('Display name'), 'Imani');
  await user.paste(screen.getByLabelText('Email'), 'imani@example.com');
  await user.paste(screen.getByLabelText('Password'), 'satin bonnet sundays');
  await press('button', 'Create account');

  for (const answer of [/^4B/, /^High/, /^Yes/, /^Maintaining/]) {
    await press('radio', answer);
    await press('button', 'Continue');
  }
  await press('checkbox', /^Moisture/);
  await press('button', 'Continue');
  await press('button', 'Finish');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  expect(await platform.client.refreshToken.read()).toBe('refresh');
  await waitFor(() =>
    expect(server.pushed.find(({ kind }) => kind === 'profile')?.data).toMatchObject({
      curlPattern: '4B',
      porosity: 'high',
      proteinSensitive: 'yes',
      journey: 'maintaining',
      goals: ['moisture'],
    }),
  );
});
