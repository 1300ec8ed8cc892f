import { CATEGORY_NAMES, overallRating, type Bottle, type Product } from '@hair/core/shelf';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Stack, Stars, Text, useCramped, useTextScale } from '../../ui';
import { CategoryTile } from './CategoryDrawing';
import { VerdictBadge } from './VerdictBadge';

/** "Sample Naturals · Cream" */
export const brandAndCategory = ({ brand, category }: Pick<Bottle, 'brand' | 'category'>): string =>
  [brand, category !== 'other' && CATEGORY_NAMES[category]].filter(Boolean).join(' · ');

function Opinion({ product }: { product: Product }) {
  const rating = overallRating(product);
  if (rating === null && !product.holyGrail) return null;
  return (
    <Row wrap gap={4} style={styles.opinion}>
      {rating !== null && <Stars value={rating} size={14} />}
      {product.holyGrail && (
        <Text variant="label" color="accent">
          Holy grail
        </Text>
      )}
    </Row>
  );
}

interface Props {
  /** A shelf product also shows her stars. */
  product: Bottle | Product;
  /** In place of the brand and category. */
  detail?: string;
  /** In place of the verdict. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ProductRow({ product, detail = brandAndCategory(product), trailing, onPress }: Props) {
  const textScale = useTextScale();
  const cramped = useCramped();
  return (
    <Card onPress={onPress} style={styles.card}>
      {!cramped && <CategoryTile category={product.category} />}
      <Row grow wrap gap={8}>
        <Stack grow gap={0} style={{ minWidth: 96 * textScale }}>
          <Text variant="strong" numberOfLines={3}>
            {product.name}
          </Text>
          {detail !== '' && (
            <Text variant="small" color="quiet" numberOfLines={3}>
              {detail}
            </Text>
          )}
          {'holyGrail' in product && <Opinion product={product} />}
        </Stack>
        {trailing ?? <VerdictBadge bottle={product} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  opinion: { minHeight: 20, alignContent: 'center' },
});
