import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    ModerationQueue: undefined;
    HiddenWriting: undefined;
    Suspensions: undefined;
    ModerationLog: undefined;
  }
}

const role = 'moderator';

export const moderation: Feature = {
  screens: {
    ModerationQueue: {
      path: 'moderation',
      title: 'Moderation queue',
      role,
      load: () => import('./QueueScreen'),
    },
    HiddenWriting: { path: 'moderation/hidden', title: 'Hidden', role, load: () => import('./HiddenScreen') },
    Suspensions: {
      path: 'moderation/suspended',
      title: 'Suspended members',
      role,
      load: () => import('./SuspensionsScreen'),
    },
    ModerationLog: {
      path: 'moderation/log',
      title: 'Moderation log',
      role,
      load: () => import('./LogScreen'),
    },
  },
};
