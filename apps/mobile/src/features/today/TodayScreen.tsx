import { Screen } from '../../ui';

export default function TodayScreen() {
  return <Screen title="Today" />;
}
