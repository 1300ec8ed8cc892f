import type { Label } from '@hair/core/labels';
import { Badge, Row, Stack, Text } from '../../ui';

/** How well a list reads, which is the quickest sign of a typo or a badly read photo. */
export function Recognition({ label: { items } }: { label: Label }) {
  const unknown = items.filter((item) => !item.ingredient).map((item) => item.text);
  const isEmpty = items.length === 0;
  return (
    <Stack gap={8}>
      <Row>
        <Badge
          tone={isEmpty || unknown.length > 0 ? 'caution' : 'good'}
          label={
            isEmpty ? 'No ingredient list' : `Recognized ${items.length - unknown.length} of ${items.length}`
          }
        />
      </Row>
      {unknown.length > 0 && (
        <Text variant="small" color="caution" numberOfLines={3}>
          Not recognized: {unknown.join(', ')}
        </Text>
      )}
    </Stack>
  );
}
