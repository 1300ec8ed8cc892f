import type { Feature } from '../../services/feature';

type Part = 'curl' | 'porosity' | 'protein' | 'journey' | 'goals' | 'dislikes';

declare module '../../services/navigation' {
  interface Routes {
    Onboarding: { part?: Part } | undefined;
    HairProfile: undefined;
    EditProfile: { part: Part };
  }
}

export const profile: Feature = {
  screens: {
    Onboarding: {
      path: 'your-hair/:part?',
      title: 'Your hair',
      stage: 'setup',
      load: () => import('./OnboardingScreen'),
    },
    HairProfile: { path: 'me/hair', title: 'Hair profile', load: () => import('./HairProfileScreen') },
    EditProfile: {
      path: 'me/hair/:part',
      title: 'Edit hair profile',
      load: () => import('./EditProfileScreen'),
    },
  },
};
