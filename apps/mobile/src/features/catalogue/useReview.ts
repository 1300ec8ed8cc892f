import { barcodeRoute } from '@hair/core/catalogue';
import { editorRoutes, type CatalogStatus, type EditorsProduct } from '@hair/core/catalogue/editing';
import { useAccount } from '../../services/account';
import { useFeedback } from '../../ui';
import { useSave } from './queries';

/** An editor's decisions on a product, each with the question or the undo that it needs. */
export function useReview({ id, name, barcode, status }: EditorsProduct) {
  const { api } = useAccount();
  const { confirm, toast } = useFeedback();
  const save = useSave();
  const move = (from: CatalogStatus, to: CatalogStatus, replaces?: string) =>
    save(editorRoutes.review, { params: { id }, body: { from, to, replaces } });

  async function approve() {
    const holder = barcode ? (await api.call(barcodeRoute, { params: { code: barcode } })).product : null;
    const rival = holder?.id === id ? null : holder;
    const agreed =
      !rival ||
      (await confirm({
        title: 'Replace the current version?',
        message: `“${rival.name}” has this barcode now. Members will find this version in its place.`,
        confirm: 'Replace',
      }));
    if (!agreed) return;
    await move(status, 'approved', rival?.id);
    toast(`${name} is in the catalogue`);
  }

  async function reject() {
    await move(status, 'rejected');
    toast(`${status === 'approved' ? 'Removed' : 'Rejected'} ${name}`, {
      label: 'Undo',
      onPress: () => move('rejected', status),
    });
  }

  return { approve, reject };
}
