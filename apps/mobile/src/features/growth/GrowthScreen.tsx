import { Screen } from '../../ui';

export default function GrowthScreen() {
  return <Screen title="Growth" />;
}
