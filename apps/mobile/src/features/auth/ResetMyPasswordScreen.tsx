import { useMember } from '../../services/account';
import { ForgotPasswordForm } from './ForgotPasswordForm';
import { useLeaveOnSignIn } from './useLeaveOnSignIn';

export default function ResetMyPasswordScreen() {
  useLeaveOnSignIn('Password changed.');
  return <ForgotPasswordForm email={useMember().email} />;
}
