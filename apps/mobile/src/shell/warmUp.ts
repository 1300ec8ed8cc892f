import { accountService } from '../services/account';
import { lazy } from '../services/lazy';
import { features, screens } from './screens';

/** Loads one thing at a time, so that taps get their turn. Whatever fails here is tried again when she opens it. */
export const warmUpService = accountService((account, platform) =>
  lazy(async () => {
    for (const screen of screens) if (screen.isTab || screen.early) await screen.code.load();
    for (const feature of features) await feature.warmUp?.(account, platform);
    for (const screen of screens) if (screen.stage === 'member' && !screen.role) await screen.code.load();
    return true;
  }),
);
