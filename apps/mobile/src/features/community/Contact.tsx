import Mail from '@lucide/icons/icons/mail';
import PenOff from '@lucide/icons/icons/pen-off';
import { Linking } from 'react-native';
import { Notice, TextButton, type Color } from '../../ui';

export const ContactLink = ({ email, color }: { email: string; color?: Color }) => (
  <TextButton icon={Mail} label={email} color={color} onPress={() => Linking.openURL(`mailto:${email}`)} />
);

export const Suspended = ({ contactEmail }: { contactEmail: string }) => (
  <Notice
    tone="caution"
    icon={PenOff}
    title="You can’t write for now"
    message="A moderator has suspended you from posting and replying. To ask about it, email us."
  >
    <ContactLink email={contactEmail} color="caution" />
  </Notice>
);
