import type { Saved } from '@hair/core/records';
import type { Product } from '@hair/core/shelf';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { useNav } from '../../services/navigation';
import { Card, Icon, Notice, Press, Row, RowText, Stack, Text, TextButton, type IconShape } from '../../ui';
import { CategoryTile } from '../../widgets/products/CategoryDrawing';
import { brandAndCategory } from '../../widgets/products/ProductRow';
import { useFirstFew } from '../../widgets/products/useFirstFew';

interface Props {
  title: string;
  icon: IconShape;
  text: string;
  advice: string;
  products: readonly Saved<Product>[];
}

export function FindingCard({ title, icon, text, advice, products }: Props) {
  const nav = useNav();
  const { shown, hidden, showMore } = useFirstFew(products, 5);
  return (
    <Card role="group" aria-label={title}>
      <Row gap={8}>
        <Icon shape={icon} color="accent" />
        <Text variant="heading" level={3}>
          {title}
        </Text>
      </Row>
      <Text color="quiet">{text}</Text>
      <Stack gap={0}>
        {shown.map((product) => (
          <Press
            key={product.id}
            style={styles.product}
            onPress={() => nav.navigate('Product', { id: product.id })}
          >
            <CategoryTile category={product.category} size={26} />
            <RowText title={product.name} detail={brandAndCategory(product)} />
            <Icon shape={ChevronRight} color="quiet" />
          </Press>
        ))}
        {hidden.length > 0 && <TextButton label={`Show more (${hidden.length})`} onPress={showMore} />}
      </Stack>
      <Notice title="What to do" message={advice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  product: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 4 },
});
