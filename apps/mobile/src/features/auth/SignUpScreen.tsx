import { Row } from '../../ui';
import { PrivacyLink } from './PrivacyLink';
import { SignUpForm } from './SignUpForm';

export default function SignUpScreen() {
  return (
    <SignUpForm subtitle="It keeps your records and photos backed up. We never sell your data.">
      <Row>
        <PrivacyLink />
      </Row>
    </SignUpForm>
  );
}
