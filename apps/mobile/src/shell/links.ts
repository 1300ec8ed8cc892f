import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type { Stage } from '../services/feature';
import { stackScreens, tabScreens, type ShellScreen } from './screens';

type Linking = LinkingOptions<Record<string, NavigatorScreenParams<ParamListBase>>>;

const pathsOf = (list: ShellScreen[]) => Object.fromEntries(list.map(({ name, path }) => [name, path]));

function configOf(stage: Stage): Linking['config'] {
  const home = stage === 'member' && { Home: { screens: pathsOf(tabScreens) } };
  const paths = { ...home, ...pathsOf(stackScreens(stage)) };
  // The first screen lies under any linked one, so Back always leads somewhere.
  return { initialRouteName: Object.keys(paths)[0], screens: paths };
}

/** The links of each stage. A member's link opened while signed out is followed once she is in. */
export function createLinks() {
  const configs = { guest: configOf('guest'), setup: configOf('setup'), member: configOf('member') };
  let wanted: ReturnType<typeof getStateFromPath>;

  const linkingOf = (stage: Stage): Linking => ({
    prefixes: ['naturalhair://'],
    config: configs[stage],
    getStateFromPath(path, config) {
      if (stage !== 'member') wanted ??= getStateFromPath(path, configs.member);
      return getStateFromPath(path, config);
    },
  });

  return function enter(stage: Stage) {
    const initialState = stage === 'member' ? wanted : undefined;
    if (stage === 'member') wanted = undefined;
    return { linking: linkingOf(stage), initialState };
  };
}
