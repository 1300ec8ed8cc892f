import { CommonActions } from '@react-navigation/native';
import { useAccount } from '../../../services/account';
import { useNav } from '../../../services/navigation';
import type { Refusal } from '../../../services/refusals';
import { Button, Card, Row, Text, useFeedback } from '../../../ui';
import { describeRecord } from './describeRecord';

export function RefusalCard({ refusal: { kind, id, reason, photoId } }: { refusal: Refusal }) {
  const nav = useNav();
  const { confirm } = useFeedback();
  const { name, screen, remove } = describeRecord(useAccount().records, kind, id);

  async function askToRemove() {
    const sure = await confirm({
      title: `Delete “${name}”?`,
      message: 'It goes from all your devices, along with any earlier version. This can’t be undone.',
      confirm: 'Delete',
      destructive: true,
    });
    if (sure) await remove?.();
  }

  return (
    <Card>
      <Text variant="strong" level={3}>
        {photoId === undefined ? name : `Photo: ${name}`}
      </Text>
      <Text color="quiet">{reason}</Text>
      <Row wrap gap={8}>
        {screen && (
          <Button
            label="Open"
            aria-label={`Open ${name}`}
            variant="soft"
            size="small"
            onPress={() => nav.dispatch(CommonActions.navigate(screen[0], screen[1]))}
          />
        )}
        {/* A photo is replaced or removed in its record's own form, which knows whether it can do without. */}
        {remove && photoId === undefined && (
          <Button
            label="Delete"
            aria-label={`Delete ${name}`}
            variant="danger"
            size="small"
            onPress={askToRemove}
          />
        )}
      </Row>
    </Card>
  );
}
