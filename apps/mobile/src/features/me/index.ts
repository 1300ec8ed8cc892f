import { accountService } from '../../services/account';
import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Privacy: undefined;
    /** The same page for someone who has no account yet. */
    GuestPrivacy: undefined;
    Export: undefined;
    DeleteAccount: undefined;
  }
}

const privacy = { path: 'privacy', title: 'Privacy', load: () => import('./PrivacyScreen') };

export const me: Feature = {
  screens: {
    Me: { path: 'me', title: 'Me', load: () => import('./MeScreen') },
    Privacy: privacy,
    GuestPrivacy: { ...privacy, stage: 'guest' },
    Export: { path: 'me/export', title: 'Export your data', load: () => import('./ExportScreen') },
    DeleteAccount: {
      path: 'me/delete',
      title: 'Delete account',
      load: () => import('./DeleteAccountScreen'),
    },
  },
  services: [accountService((account, { device }) => account.onWipe(device.clearShared))],
};
