import { formatBarcode } from '@hair/core/barcodes';
import { dayOf, formatDay } from '@hair/core/calendar';
import type { EditorsProduct, QueueGroup } from '@hair/core/catalogue/editing';
import type { Label } from '@hair/core/labels';
import { count } from '@hair/core/text';
import Barcode from '@lucide/icons/icons/barcode';
import { memo, useMemo, useState } from 'react';
import { useNav } from '../../services/navigation';
import { useReader } from '../../services/reader';
import { Badge, Button, Card, Icon, Row, RowText, Stack, Text, TextButton, themed } from '../../ui';
import { CategoryTile } from '../../widgets/products/CategoryDrawing';
import { Credit } from '../../widgets/products/Credit';
import { brandAndCategory } from '../../widgets/products/ProductRow';
import { Recognition } from './Recognition';
import { useReview } from './useReview';

/** The ingredients that set one version apart: those that some other version with a list lacks. */
function distinctive(label: Label, all: Label[]): string[] {
  const lists = all
    .filter(({ items }) => items.length > 0)
    .map(({ items }) => new Set(items.map((item) => item.ingredient)));
  return label.items.flatMap(({ ingredient }) =>
    ingredient && lists.some((list) => !list.has(ingredient)) ? ingredient.inciName : [],
  );
}

const EXCERPT_LENGTH = 400;

function ListText({ text }: { text: string }) {
  const [opened, setOpened] = useState(false);
  const isCut = !opened && text.length > EXCERPT_LENGTH;
  return (
    <Stack gap={0}>
      <Text variant="small" color="quiet">
        {isCut ? `${text.slice(0, EXCERPT_LENGTH)}…` : text}
      </Text>
      {isCut && (
        <Row>
          <TextButton label="Show the whole list" onPress={() => setOpened(true)} />
        </Row>
      )}
    </Stack>
  );
}

interface VersionProps {
  product: EditorsProduct;
  /** Undefined while the reader loads. */
  label: Label | undefined;
  all: Label[];
}

function Version({ product, label, all }: VersionProps) {
  const styles = useStyles();
  const nav = useNav();
  const { approve, reject } = useReview(product);
  const { id, name, ingredientText } = product;
  const isCurrent = product.status === 'approved';
  const accept = isCurrent ? 'Keep' : 'Approve';
  const apart = label ? distinctive(label, all) : [];
  return (
    <Stack gap={8} style={styles.version}>
      <Text variant="label" color={isCurrent ? 'good' : 'quiet'}>
        {isCurrent ? 'In the catalogue now' : `Sent ${formatDay(dayOf(Date.parse(product.createdAt)))}`}
      </Text>
      <Row>
        <CategoryTile category={product.category} />
        <RowText title={name} detail={brandAndCategory(product)} />
      </Row>
      {label && <Recognition label={label} />}
      {ingredientText !== '' && <ListText text={ingredientText} />}
      {apart.length > 0 && (
        <Text variant="label" numberOfLines={4}>
          Not in every version: {apart.join(', ')}
        </Text>
      )}
      <Row wrap gap={8} style={styles.actions}>
        <Button size="small" label={accept} aria-label={`${accept} ${name}`} onPress={approve} />
        <Button
          size="small"
          variant="soft"
          label="Edit"
          aria-label={`Edit ${name}`}
          onPress={() => nav.navigate('CatalogueProduct', { id })}
        />
        {!isCurrent && (
          <TextButton
            color="avoid"
            label="Reject"
            aria-label={`Reject ${name}`}
            style={styles.reject}
            onPress={reject}
          />
        )}
      </Row>
    </Stack>
  );
}

/** Every version of one barcode, side by side where the window is wide enough. */
export const QueueCard = memo(function QueueCard({ group }: { group: QueueGroup }) {
  const styles = useStyles();
  const reader = useReader();
  const { barcode, current, submissions, waiting } = group;
  const versions = useMemo(() => (current ? [current, ...submissions] : submissions), [current, submissions]);
  const labels = useMemo(
    () => (reader ? versions.map(({ ingredientText }) => reader.read(ingredientText)) : []),
    [reader, versions],
  );
  const title = barcode ? formatBarcode(barcode) : 'No barcode';
  return (
    <Card role="group" aria-label={title}>
      <Row wrap gap={8}>
        <Icon shape={Barcode} color="primary" />
        <Text variant="strong" level={3}>
          {title}
        </Text>
        {versions.length > 1 && <Badge label={count(waiting + (current ? 1 : 0), 'version')} />}
      </Row>
      {versions.length > 1 && (
        <Text variant="small" color="quiet">
          Choose one, and the others are rejected.
        </Text>
      )}
      <Row wrap gap={16} style={styles.versions}>
        {versions.map((product, index) => (
          <Version key={product.id} product={product} label={labels[index]} all={labels} />
        ))}
      </Row>
      <Credit catalogIds={[current?.id]} />
    </Card>
  );
});

const useStyles = themed(({ colors }) => ({
  versions: { alignItems: 'stretch' },
  version: {
    flexBasis: 260,
    flexGrow: 1,
    flexShrink: 1,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.soft,
  },
  actions: { marginTop: 'auto', paddingTop: 4 },
  reject: { paddingHorizontal: 8 },
}));
