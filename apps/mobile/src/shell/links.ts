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
  let launching = true;

  return function enter(stage: Stage) {
    // A later stage finds the address that the last one left, which may be of a member who has signed out.
    let following = launching;
    launching = false;

    const linking: Linking = {
      prefixes: ['naturalhair://'],
      config: configs[stage],
      getStateFromPath(path, config) {
        if (!following) return undefined;
        if (stage !== 'member') wanted ??= getStateFromPath(path, configs.member);
        return getStateFromPath(path, config);
      },
    };
    const initialState = stage === 'member' ? wanted : undefined;
    if (stage === 'member') wanted = undefined;
    return {
      linking,
      initialState,
      onReady: () => {
        following = true;
      },
    };
  };
}
