import type { WashStep } from '@hair/core/wash';
import { useState } from 'react';
import { Button, Sheet } from '../../../ui';
import { ProductChoice } from './ProductChoice';

interface Props {
  step: WashStep;
  /** Called as it closes, however she closes it, if she ticked anything. */
  onChange: (products: WashStep['products']) => void;
  onClose: () => void;
}

export function ProductsSheet({ step, onChange, onClose }: Props) {
  const [products, setProducts] = useState<WashStep['products']>();
  function close() {
    if (products) onChange(products);
    onClose();
  }
  return (
    <Sheet title={step.title} onClose={close} footer={<Button label="Done" onPress={close} />}>
      <ProductChoice kind={step.kind} value={products ?? step.products} onChange={setProducts} />
    </Sheet>
  );
}
