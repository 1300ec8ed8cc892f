import { Screen } from '../../ui';

export default function MeScreen() {
  return <Screen title="Me" />;
}
