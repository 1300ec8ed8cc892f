import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Account: undefined;
    ChangeEmail: undefined;
    ChangePassword: undefined;
    Sync: undefined;
  }
}

export const account: Feature = {
  screens: {
    Account: { path: 'me/account', title: 'Account', load: () => import('./AccountScreen') },
    ChangeEmail: {
      path: 'me/account/email',
      title: 'Change email',
      load: () => import('./ChangeEmailScreen'),
    },
    ChangePassword: {
      path: 'me/account/password',
      title: 'Change password',
      load: () => import('./ChangePasswordScreen'),
    },
    Sync: { path: 'me/sync', title: 'Backup and sync', load: () => import('./sync/SyncScreen') },
  },
};
