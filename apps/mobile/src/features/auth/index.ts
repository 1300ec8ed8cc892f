import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Welcome: undefined;
    SignUp: undefined;
    SignIn: undefined;
    ForgotPassword: undefined;
  }
}

export const auth: Feature = {
  screens: {
    Welcome: { path: 'welcome', title: 'Welcome', stage: 'guest', load: () => import('./WelcomeScreen') },
    SignUp: { path: 'sign-up', title: 'Sign up', stage: 'guest', load: () => import('./SignUpScreen') },
    SignIn: { path: 'sign-in', title: 'Sign in', stage: 'guest', load: () => import('./SignInScreen') },
    ForgotPassword: {
      path: 'forgot-password',
      title: 'Reset your password',
      stage: 'guest',
      load: () => import('./ForgotPasswordScreen'),
    },
  },
};
