import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Routines: undefined;
    NewRoutine: { template?: string } | undefined;
    Routine: { id: string };
    /** With `washId`, the run takes that wash's steps and products. */
    StartWash: { washId?: string } | undefined;
    WashRun: undefined;
    WashFinished: { id: string };
    LogWash: undefined;
    WashHistory: undefined;
    Wash: { id: string };
    EditWash: { id: string };
  }
}

export const wash: Feature = {
  screens: {
    StartWash: {
      path: 'wash/start',
      title: 'Start wash day',
      early: true,
      load: () => import('./run/StartWashScreen'),
    },
    WashRun: { path: 'wash/run', title: 'Wash day', load: () => import('./run/RunScreen') },
    WashFinished: {
      path: 'washes/:id/finished',
      title: 'Wash day done',
      load: () => import('./run/FinishedScreen'),
    },
    LogWash: {
      path: 'wash/log',
      title: 'Log a past wash day',
      load: () => import('./history/LogWashScreen'),
    },
    WashHistory: { path: 'washes', title: 'Wash history', load: () => import('./history/HistoryScreen') },
    Wash: { path: 'washes/:id', title: 'Wash day', load: () => import('./history/WashScreen') },
    EditWash: {
      path: 'washes/:id/edit',
      title: 'Edit wash day',
      load: () => import('./history/EditWashScreen'),
    },
    Routines: { path: 'routines', title: 'Routines', load: () => import('./routines/RoutinesScreen') },
    NewRoutine: {
      path: 'routines/new',
      title: 'New routine',
      load: () => import('./routines/NewRoutineScreen'),
    },
    Routine: { path: 'routines/:id', title: 'Edit routine', load: () => import('./routines/RoutineScreen') },
  },
};
