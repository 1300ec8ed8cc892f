import Camera from '@lucide/icons/icons/camera';
import ListOrdered from '@lucide/icons/icons/list-ordered';
import ScanBarcode from '@lucide/icons/icons/scan-barcode';
import Bell from '@lucide/icons/icons/bell';
import { useLocalValue } from '../../services/account';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { ListRow, RowGroup, Section, TextButton } from '../../ui';

const STEPS = [
  { screen: 'Scan', icon: ScanBarcode, title: 'Check a product', detail: 'See how it fits your hair' },
  {
    screen: 'Routines',
    icon: ListOrdered,
    title: 'Build your routine',
    detail: 'Start from one that suits you',
  },
  {
    screen: 'NewGrowthEntry',
    icon: Camera,
    title: 'Take a starting photo',
    detail: 'You’ll be glad to have it',
  },
  { screen: 'Reminders', icon: Bell, title: 'Choose your reminders', detail: 'We’ll keep track of the days' },
] as const;

/** After this many washes she has found her way around. */
const SETTLED_IN = 3;

export function FirstSteps() {
  const nav = useNav();
  const [hidden, setHidden] = useLocalValue<boolean>('first-steps-hidden');
  const washes = useRecords('wash');
  const made = {
    Scan: useRecords('scan').length + useRecords('product').length,
    Routines: useRecords('routine').length,
    NewGrowthEntry: useRecords('growthEntry').length,
    Reminders: useRecords('reminder').length,
  };
  const left = STEPS.filter(({ screen }) => made[screen] === 0);
  if (hidden || left.length === 0 || washes.length >= SETTLED_IN) return null;
  return (
    <Section
      title="First steps"
      action={<TextButton label="Hide" aria-label="Hide first steps" onPress={() => setHidden(true)} />}
    >
      <RowGroup>
        {left.map(({ screen, ...row }) => (
          <ListRow key={screen} {...row} onPress={() => nav.navigate(screen)} />
        ))}
      </RowGroup>
    </Section>
  );
}
