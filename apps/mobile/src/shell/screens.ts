import type { Feature, ScreenEntry, Stage } from '../services/feature';
import { account } from '../features/account';
import { auth } from '../features/auth';
import { catalogue } from '../features/catalogue';
import { community } from '../features/community';
import { growth } from '../features/growth';
import { habits } from '../features/habits';
import { insights } from '../features/insights';
import { lookbook } from '../features/lookbook';
import { me } from '../features/me';
import { moderation } from '../features/moderation';
import { premium } from '../features/premium';
import { profile } from '../features/profile';
import { reminders } from '../features/reminders';
import { result } from '../features/result';
import { scan } from '../features/scan';
import { shelf } from '../features/shelf';
import { today } from '../features/today';
import { wash } from '../features/wash';
import { lazy } from '../services/lazy';
import { TABS } from '../services/navigation';

/** A stage opens on its first screen, so profile and auth come first. */
export const features: Feature[] = [
  profile,
  auth,
  today,
  shelf,
  growth,
  community,
  me,
  scan,
  result,
  catalogue,
  habits,
  wash,
  reminders,
  lookbook,
  insights,
  moderation,
  account,
  premium,
];

export const screens = features
  .flatMap((feature) => Object.entries(feature.screens) as [string, ScreenEntry<object>][])
  .map(([name, { load, stage = 'member', ...entry }]) => ({
    ...entry,
    name,
    stage,
    isTab: TABS.some((tab) => tab === name),
    code: lazy(load),
  }));

export type ShellScreen = (typeof screens)[number];

export const tabScreens = TABS.flatMap((tab) => screens.filter(({ name }) => name === tab));

export const stackScreens = (stage: Stage) =>
  screens.filter((screen) => screen.stage === stage && !screen.isTab);
