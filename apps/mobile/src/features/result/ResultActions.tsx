import type { Saved } from '@hair/core/records';
import { sameListAs, type Owned, type Product, type ProductForm, type Scan } from '@hair/core/shelf';
import { useState } from 'react';
import { useAccount } from '../../services/account';
import { useNav } from '../../services/navigation';
import { Button, Row, useFeedback, useGoBack } from '../../ui';
import { useShelving } from '../../widgets/products/useShelving';
import { AddSheet } from './AddSheet';

interface Props {
  scan: Saved<Scan>;
  owned: Owned<Saved<Product>> | undefined;
}

export function ResultActions({ scan, owned }: Props) {
  const nav = useNav();
  const goBack = useGoBack();
  const { records } = useAccount();
  const { toast } = useFeedback();
  const { full, shelve } = useShelving();
  const [asking, setAsking] = useState(false);
  const share = scan.barcode !== null && scan.catalogId === null && owned?.by !== 'identity';
  const inUse = owned?.by === 'identity' && owned.product.status === 'in_use' ? owned.product : undefined;

  const toShelf = () => nav.popTo('Home', { screen: 'Shelf' });

  async function add(details: Partial<ProductForm> = {}) {
    const [id] = await Promise.all([
      shelve({ ...scan, ...details }, { share }),
      records.update('scan', scan.id, details),
    ]);
    setAsking(false);
    toShelf();
    toast('Added to your shelf', { label: 'Rate it', onPress: () => nav.navigate('Product', { id }) });
  }

  async function relabel({ id, ingredientText, corrections }: Saved<Product>) {
    await records.update('product', id, {
      ingredientText: scan.ingredientText,
      corrections: scan.corrections,
    });
    toast('Your shelf has this list now', {
      label: 'Undo',
      onPress: () => records.update('product', id, { ingredientText, corrections }),
    });
  }

  async function discard() {
    const { id, ...data } = scan;
    goBack();
    await records.remove('scan', id);
    toast('Scan discarded', {
      label: 'Undo',
      onPress: async () => nav.navigate('Result', { id: await records.create('scan', data) }),
    });
  }

  function mainAction() {
    if (!inUse) {
      const ready = scan.name !== '' && !share && !full;
      return { label: 'Add to shelf', onPress: () => (ready ? add() : setAsking(true)) };
    }
    return sameListAs(scan.ingredientText)(inUse.ingredientText)
      ? { label: 'Go to shelf', onPress: toShelf }
      : { label: 'Update my shelf', onPress: () => relabel(inUse) };
  }

  return (
    <Row wrap>
      <Button label={inUse ? 'Discard scan' : 'Discard'} variant="soft" onPress={discard} />
      <Button grow {...mainAction()} />
      <AddSheet
        open={asking}
        scan={scan}
        full={full}
        share={share}
        onAdd={add}
        onClose={() => setAsking(false)}
      />
    </Row>
  );
}
