import Lock from '@lucide/icons/icons/lock';
import { useNav } from '../../services/navigation';
import { TextButton } from '../../ui';

export function PrivacyLink() {
  const nav = useNav();
  return (
    <TextButton label="How we keep your data" icon={Lock} onPress={() => nav.navigate('GuestPrivacy')} />
  );
}
