import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Welcome: undefined;
    SignUp: undefined;
    SignIn: undefined;
    ForgotPassword: undefined;
    ResetMyPassword: undefined;
    SignInAgain: undefined;
    /** The same, before she has a hair profile on this device. */
    SetupSignInAgain: undefined;
  }
}

const again = () => import('./SignInAgainScreen');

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
    ResetMyPassword: {
      path: 'me/account/reset-password',
      title: 'Reset your password',
      load: () => import('./ResetMyPasswordScreen'),
    },
    SignInAgain: { path: 'me/sign-in', title: 'Enter your password', load: again },
    SetupSignInAgain: { path: 'sign-in-again', title: 'Enter your password', stage: 'setup', load: again },
  },
};
