import { formatAverage, productAverages } from '@hair/core/insights';
import { useMemo } from 'react';
import { useDiary } from '../../services/insights';
import { EmptyState, ListScreen, RowGroup } from '../../ui';
import { AverageRow } from './Averages';

export default function ProductAveragesScreen() {
  const diary = useDiary();
  const products = useMemo(() => productAverages(diary), [diary]);
  return (
    <ListScreen
      title="Results by product"
      subtitle={
        products.length > 0
          ? `All your washes average ${formatAverage(diary)}. Products with only a wash or two come last.`
          : undefined
      }
      items={products}
      renderItem={(product) => (
        <RowGroup>
          <AverageRow of={product} />
        </RowGroup>
      )}
      empty={
        <EmptyState
          title="No results yet"
          message="Add products to the steps of a wash day, then rate how it turned out."
        />
      }
    />
  );
}
