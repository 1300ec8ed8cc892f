import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    NewHabit: undefined;
    Habit: { id: string };
    EditHabit: { id: string };
  }
}

export const habits: Feature = {
  screens: {
    NewHabit: { path: 'habits/new', title: 'Add a habit', load: () => import('./NewHabitScreen') },
    Habit: { path: 'habits/:id', title: 'Habit', load: () => import('./HabitScreen') },
    EditHabit: { path: 'habits/:id/edit', title: 'Edit habit', load: () => import('./EditHabitScreen') },
  },
};
