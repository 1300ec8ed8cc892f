import type { ComponentType } from 'react';
import type { AccountService } from './account';
import type { Routes, Tab } from './navigation';

/** Signed out; signed in with no hair profile yet; or in the app proper. */
export type Stage = 'guest' | 'setup' | 'member';

export interface ScreenEntry<Params> {
  /** Its address, with `:name` for a param. */
  path: string;
  /** For the browser's tab and history. */
  title: string;
  /** The default is `member`. */
  stage?: Stage;
  role?: 'moderator' | 'editor';
  /** She may open it right after a start, so its code is loaded with the tabs’, ahead of the rest. */
  early?: boolean;
  /** The screen is the module's default export, and takes its params as props. */
  load: () => Promise<{ default: ComponentType<Params> }>;
}

type PropsOf<Params> = [Params] extends [undefined] ? object : NonNullable<Params>;

/** What a feature folder gives the shell. It is in the first bundle, so it imports little. */
export interface Feature {
  screens: { [Name in keyof Routes]?: ScreenEntry<PropsOf<Routes[Name]>> } & Partial<
    Record<Tab, ScreenEntry<object>>
  >;
  /** Started as soon as an account opens, before its first sync returns. */
  services?: AccountService<unknown>[];
  /** Run once the first screen is up, to load what a later tap will need. */
  warmUp?: AccountService<Promise<unknown>>;
  /** Rendered beside the screens for as long as she is in the app proper. */
  Background?: ComponentType;
}
