import { Screen } from '../../ui';

export default function ShelfScreen() {
  return <Screen title="Shelf" />;
}
