import type { WashStep } from '@hair/core/wash';
import { useRecord } from '../../../services/records';
import { Card, Row, RowText, Text, useTextScale } from '../../../ui';
import { CategoryTile } from '../../../widgets/products/CategoryDrawing';
import { productNames } from '../words';

export function StepProducts({ products, onPress }: Pick<WashStep, 'products'> & { onPress: () => void }) {
  const first = useRecord('product', products[0]?.id);
  const textScale = useTextScale();
  const any = products.length > 0;
  return (
    <Card onPress={onPress} style={{ padding: 12, paddingRight: 16 }}>
      <Row wrap>
        <CategoryTile category={first?.category ?? 'other'} />
        <Row grow style={{ minWidth: 96 * textScale }}>
          <RowText
            title={any ? productNames(products) : 'No products'}
            detail={any ? 'Using today' : 'Pick from your shelf'}
          />
        </Row>
        <Text variant="label" color="accent">
          {any ? 'Change' : 'Choose'}
        </Text>
      </Row>
    </Card>
  );
}
