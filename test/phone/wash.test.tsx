import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { sample } from '../support/samples';
import { standInDevice } from './standIns/device';
import { standInNotifier } from './standIns/reminders';
import { openApp } from './support/openApp';

const records = [sample('profile'), sample('routine')];
const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

test('the reminder that launched the app opens its screen, and a run keeps the screen on and sets its timer', async () => {
  const notifier = standInNotifier();
  const letSleep = jest.fn();
  const device = { ...standInDevice(), keepAwake: jest.fn(() => letSleep) };
  const pending = () => [...notifier.system.pending.values()].map(({ title }) => title);
  notifier.tapped.set({ topic: 'wash_day' });
  await openApp({ member: {}, records, notifier, device });

  await press('button', 'Start');
  await waitFor(() => expect(pending()).toEqual(['Time’s up: Deep condition']));
  await waitFor(() => expect(device.keepAwake).toHaveBeenCalledTimes(1));

  await press('button', 'Finish wash day');
  await screen.findByText('Wash day done');
  await waitFor(() => expect(pending()).toEqual([]));
  expect(letSleep).toHaveBeenCalledTimes(1);
});

test('with no routine she starts from a template; finishing with nothing done asks, and she can abandon', async () => {
  await openApp({ member: {}, records: [sample('profile')] });
  await press('button', 'Start wash day');
  await press('button', 'Start');
  await screen.findByText('Warm and light · Step 1 of 4');
  // Jest's phone has its text at 200%, where the main button keeps to one line.
  expect(screen.getByRole('button', { name: 'Next step' })).toBeOnTheScreen();
  await press('button', 'Finish early');
  await screen.findByText('Finish with no steps done?');
  await press('button', 'Keep going');
  await press('button', 'Abandon');
  await press('button', 'Abandon wash');
  expect(await screen.findByText('No wash yet')).toBeOnTheScreen();
});

test('a refusal shows a banner that leads to Settings', async () => {
  const notifier = standInNotifier('denied');
  await openApp({ path: 'me/reminders', member: {}, records, notifier });
  await press('switch', /^Wash day/);
  await press('button', 'Open settings');
  expect(notifier.system.permission).toBe('granted');
});
