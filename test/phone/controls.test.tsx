import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { nativeUi } from '../../apps/mobile/src/platform/native/ui';
import {
  Button,
  FeedbackProvider,
  Outlet,
  palettes,
  ThemeContext,
  useFeedback,
} from '../../apps/mobile/src/ui';

const theme = { ...nativeUi, scheme: 'light', colors: palettes.light };

const wrapper = ({ children }) => (
  <ThemeContext value={theme}>
    <FeedbackProvider describeError={String}>{children}</FeedbackProvider>
  </ThemeContext>
);

const tap = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a working button ignores taps, until it becomes another button', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  await render(<Button label="Buy" onPress={onPress} />, { wrapper });
  await tap('Buy');
  await tap('Buy');
  await screen.rerender(<Button label="Buying" busy onPress={onPress} />);
  await tap('Buying');
  expect(onPress).toHaveBeenCalledTimes(1);

  await screen.rerender(<Button label="Done" onPress={onPress} />);
  await tap('Done');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a button spins only for work that lasts', async () => {
  const spins = () => JSON.stringify(screen.toJSON()).includes('ActivityIndicator');
  await render(<Button label="Save" busy onPress={jest.fn()} />, { wrapper });
  await act(() => jest.advanceTimersByTime(150));
  expect(spins()).toBe(false);
  await act(() => jest.advanceTimersByTime(100));
  expect(spins()).toBe(true);
  await screen.rerender(<Button label="Save" onPress={jest.fn()} />);
  expect(spins()).toBe(false);
});

test('a toast reaches the screen that its action leads to, and no further', async () => {
  function Screens() {
    const { toast } = useFeedback();
    const [name, open] = useState('form');
    function save() {
      toast('Saved.');
      open('list');
    }
    return (
      <>
        <Button label="Save" onPress={save} />
        <Button label="Stay" onPress={() => undefined} />
        <Button label="Settings" onPress={() => open('settings')} />
        <Outlet key={name} layer="toast" />
      </>
    );
  }

  jest.useFakeTimers();
  await render(<Screens />, { wrapper });
  await tap('Save');
  await tap('Stay');
  expect(screen.getByText('Saved.')).toBeOnTheScreen();
  await tap('Settings');
  expect(screen.queryByText('Saved.')).toBeNull();
  await act(() => jest.runOnlyPendingTimers());
});
