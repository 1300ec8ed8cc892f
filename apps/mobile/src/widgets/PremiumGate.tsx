import Crown from '@lucide/icons/icons/crown';
import { useNav } from '../services/navigation';
import { Button, Card, Icon, Row, Text } from '../ui';

/** Explains a limit where she meets it. Premium opens on top, so whatever she was entering stays. */
export function PremiumGate({ title, message }: { title: string; message: string }) {
  const nav = useNav();
  return (
    <Card hero>
      <Row gap={8}>
        <Icon shape={Crown} color="gold" size={16} />
        <Text variant="label" color="gold">
          Premium
        </Text>
      </Row>
      <Text variant="heading" color="onHero" level={2}>
        {title}
      </Text>
      <Text variant="small" color="onHero">
        {message}
      </Text>
      <Button
        label="See Premium plans"
        variant="onHero"
        style={{ marginTop: 8 }}
        onPress={() => nav.navigate('Premium')}
      />
    </Card>
  );
}
