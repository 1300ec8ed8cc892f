import { useEffect } from 'react';
import { useNav } from '../../services/navigation';
import { SignInForm } from './SignInForm';
import { typedEmail } from './typedEmail';

export default function SignInScreen() {
  const nav = useNav();
  useEffect(() => () => typedEmail.set(''), []);

  function forgot(email: string) {
    typedEmail.set(email);
    nav.navigate('ForgotPassword');
  }

  return <SignInForm title="Welcome back" onForgot={forgot} />;
}
