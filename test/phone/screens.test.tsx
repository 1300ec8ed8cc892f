import { screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { screens, type ShellScreen } from '../../apps/mobile/src/shell/screens';
import { sample, samplePath, sampleRecords } from '../support/samples';
import { openApp } from './support/openApp';

/** Marks what this screen draws, to tell it from the screens below it and from the error boundary. */
async function mark({ name, code }: ShellScreen) {
  const { default: Content } = await code.load();
  const Marked = (props) => (
    <View testID={name}>
      <Content {...props} />
    </View>
  );
  jest.spyOn(code, 'get').mockReturnValue({ default: Marked });
}

async function expectToOpen(entry: ShellScreen, options) {
  await mark(entry);
  await openApp({ path: samplePath(entry.path), ...options });
  await waitFor(() => {
    const drawn = screen.getByTestId(entry.name);
    expect({ spinners: drawn.queryAll(({ type }) => type === 'ActivityIndicator').length }).toEqual({
      spinners: 0,
    });
    expect(within(drawn).queryAllByText(/\w/)).not.toHaveLength(0);
  });
  expect(screen.queryByText('This screen didn’t open', { includeHiddenElements: true })).toBeNull();
}

describe.each([
  { who: 'a guest', stage: 'guest' },
  { who: 'a member with no hair profile', stage: 'setup', member: {} },
  { who: 'a new, free member', stage: 'member', member: {}, records: [sample('profile')] },
  {
    who: 'a Premium member with records',
    stage: 'member',
    member: { lifetime: true },
    records: sampleRecords,
  },
])('$who', ({ stage, member, records }) => {
  test.each(screens.filter((entry) => entry.stage === stage))('opens $name from its link', (entry) =>
    expectToOpen(entry, { member: member && { ...member, role: entry.role ?? 'member' }, records }),
  );
});
