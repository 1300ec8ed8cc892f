import { SignUpForm } from './SignUpForm';

export default function SignUpScreen() {
  return <SignUpForm subtitle="It keeps your records and photos backed up. We never sell your data." />;
}
