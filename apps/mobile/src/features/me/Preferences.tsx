import { UNIT_NAMES } from '@hair/core/growth';
import { PROFILE_ID } from '@hair/core/profile';
import { useAccount } from '../../services/account';
import { useChosenScheme } from '../../services/appearance';
import { useProfile } from '../../services/records';
import { Card, ChipChoice, optionsOf, Section, Stack, type Option, type Scheme } from '../../ui';

const THEMES: Option<Scheme | undefined>[] = [
  { value: undefined, label: 'Match device' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function Preferences() {
  const { records } = useAccount();
  const profile = useProfile();
  const [scheme, setScheme] = useChosenScheme();
  return (
    <Section title="Your way">
      <Card>
        <Stack gap={16}>
          <ChipChoice
            label="Units"
            options={optionsOf(UNIT_NAMES)}
            value={profile.units}
            onChange={(units) => records.update('profile', PROFILE_ID, { units })}
          />
          <ChipChoice label="Theme" options={THEMES} value={scheme} onChange={setScheme} />
        </Stack>
      </Card>
    </Section>
  );
}
