import { ForgotPasswordForm } from './ForgotPasswordForm';
import { typedEmail } from './typedEmail';

export default function ForgotPasswordScreen() {
  return <ForgotPasswordForm email={typedEmail.get()} />;
}
