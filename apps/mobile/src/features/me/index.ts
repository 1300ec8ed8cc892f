import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Privacy: undefined;
    /** The same page for someone who has no account yet. */
    GuestPrivacy: undefined;
  }
}

const privacy = { path: 'privacy', title: 'Privacy', load: () => import('./PrivacyScreen') };

export const me: Feature = {
  screens: {
    Me: { path: 'me', title: 'Me', load: () => import('./MeScreen') },
    Privacy: privacy,
    GuestPrivacy: { ...privacy, stage: 'guest' },
  },
};
