import { authRoutes } from '@hair/core/accounts';
import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openApp } from './support/openApp';

/** Android offers a press to the newest listener first. */
function backButton() {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => [...listeners].reverse().some((listener) => listener()));
}

test('Android’s Back takes one step within a screen before it leaves the screen', async () => {
  const pressBack = backButton();
  await openApp({ replies: [[authRoutes.forgotPassword, () => ({ ok: true })]] });
  await userEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Forgot your password?' }));
  await screen.findByRole('button', { name: 'Send code' });
  await userEvent.paste(screen.getByLabelText('Email'), 'imani@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('New password');

  await pressBack();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('imani@example.com');
  await pressBack();
  expect(screen.getByRole('button', { name: 'Forgot your password?' })).toBeVisible();
});
