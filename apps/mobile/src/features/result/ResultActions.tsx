import type { Saved } from '@hair/core/records';
import {
  awaitsList,
  findSameProduct,
  isFromCatalogue,
  isNewsTo,
  mergeCorrections,
  type Product,
  type ProductForm,
  type Scan,
} from '@hair/core/shelf';
import { useState } from 'react';
import { useAccount } from '../../services/account';
import { describeError } from '../../services/errors';
import { useNav, useReturnToTab } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { Button, Row, useFeedback, useGoBack } from '../../ui';
import { SharedWithEditors } from '../../widgets/products/ProductFields';
import { useProductUpdate } from '../../widgets/products/useProductUpdate';
import { useShelving } from '../../widgets/products/useShelving';
import { AddSheet } from './AddSheet';

export function ResultActions({ scan }: { scan: Saved<Scan> }) {
  const hers = findSameProduct(scan, useRecords('product'));
  const nav = useNav();
  const goBack = useGoBack();
  const returnToTab = useReturnToTab();
  const { records } = useAccount();
  const { toast, fail, confirm } = useFeedback();
  const { full, shelve } = useShelving();
  const update = useProductUpdate();
  const [asking, setAsking] = useState(false);
  const share = scan.barcode !== null && scan.catalogId === null && !hers;
  const inUse = hers?.status === 'in_use' ? hers : undefined;
  const sharesList = inUse !== undefined && awaitsList(inUse) && !isFromCatalogue(scan);

  const toShelf = () => returnToTab('Shelf');

  /** She has left this screen by the time that storing fails, so what she typed is offered again from here. */
  async function store(details: Partial<ProductForm>) {
    const bottle = { ...scan, ...details };
    try {
      const id = await shelve(bottle, { share });
      toast('Added to your shelf', { label: 'Rate it', onPress: () => nav.navigate('Product', { id }) });
      records.update('scan', scan.id, details).catch(fail);
    } catch (error) {
      const title = `We couldn’t save ${bottle.name}`;
      if (await confirm({ title, message: describeError(error), confirm: 'Try again' })) await store(details);
    }
  }

  function add(details: Partial<ProductForm> = {}) {
    toShelf();
    return store(details);
  }

  /** The sheet closes at her tap, and the screens beneath it a frame later. */
  async function addNamed(details: Partial<ProductForm>) {
    setAsking(false);
    await new Promise<void>((resolve) => setTimeout(resolve));
    await add(details);
  }

  async function relabel(product: Saved<Product>) {
    const { id, ingredientText, corrections } = product;
    await update(
      product,
      {
        ingredientText: scan.ingredientText,
        corrections: mergeCorrections(corrections, scan.corrections),
        catalogId: product.catalogId ?? scan.catalogId,
      },
      { share: sharesList },
    );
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
    return isNewsTo(inUse, scan)
      ? { label: 'Update my shelf', onPress: () => relabel(inUse) }
      : { label: 'Go to shelf', onPress: toShelf };
  }

  return (
    <>
      {sharesList && <SharedWithEditors />}
      <Row wrap>
        <Button label={inUse ? 'Discard scan' : 'Discard'} variant="soft" onPress={discard} />
        <Button grow {...mainAction()} />
      </Row>
      <AddSheet
        open={asking}
        scan={scan}
        full={full}
        share={share}
        onAdd={addNamed}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
