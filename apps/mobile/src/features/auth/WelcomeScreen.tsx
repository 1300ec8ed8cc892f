import { CURL_PATTERNS } from '@hair/core/profile';
import Droplets from '@lucide/icons/icons/droplets';
import ScanText from '@lucide/icons/icons/scan-text';
import Users from '@lucide/icons/icons/users';
import { useNav } from '../../services/navigation';
import { Button, Card, ListRow, Row, Screen, Stack, Text } from '../../ui';
import { CurlDrawing } from '../../widgets/CurlDrawing';
import { PrivacyLink } from './PrivacyLink';

export default function WelcomeScreen() {
  const nav = useNav();
  return (
    <Screen
      onBack={null}
      footer={
        <>
          <Button label="Create account" onPress={() => nav.navigate('SignUp')} />
          <Button label="Sign in" variant="soft" onPress={() => nav.navigate('SignIn')} />
        </>
      }
    >
      <Card hero style={{ flexGrow: 1, justifyContent: 'center', gap: 12, padding: 20, paddingVertical: 32 }}>
        <Row spread gap={0} style={{ marginBottom: 12 }}>
          {CURL_PATTERNS.map((pattern) => (
            <Stack key={pattern} grow style={{ alignItems: 'center' }}>
              <CurlDrawing pattern={pattern} height={76} color="gold" />
            </Stack>
          ))}
        </Row>
        <Text variant="label" color="gold">
          Natural Hair Care Tracker
        </Text>
        <Text variant="display" color="onHero" level={1}>
          Made for your curls and coils
        </Text>
      </Card>
      <Stack gap={0}>
        <ListRow
          icon={ScanText}
          title="Know before you buy"
          detail="See how any label fits your hair, even with no signal."
        />
        <ListRow
          icon={Droplets}
          title="Wash day to length check"
          detail="Track your routine, styles and growth, and learn what works."
        />
        <ListRow
          icon={Users}
          title="Ask women with hair like yours"
          detail="From 3A to 4C, transitioning to waist length."
        />
        <PrivacyLink />
      </Stack>
    </Screen>
  );
}
