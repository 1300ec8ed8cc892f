import type { Feature } from '../../services/feature';
import { alertService } from '../../services/reminders';
import { AlertListener } from './AlertListener';

declare module '../../services/navigation' {
  interface Routes {
    Reminders: undefined;
  }
}

export const reminders: Feature = {
  screens: {
    Reminders: { path: 'me/reminders', title: 'Reminders', load: () => import('./RemindersScreen') },
  },
  services: [alertService],
  Background: AlertListener,
};
