import { Screen } from '../../ui';

export default function CommunityScreen() {
  return <Screen title="Community" />;
}
