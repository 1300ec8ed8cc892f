import { newId } from '@hair/client';
import { OPEN_BEAUTY_FACTS_CREDIT, type ProductFacts } from '@hair/core/catalogue';
import { editorRoutes, type EditorsProduct } from '@hair/core/catalogue/editing';
import { useState } from 'react';
import { changedFields } from '../../services/forms';
import { EmptyState, Notice, Screen, TextButton } from '../../ui';
import { NoItems } from './NoItems';
import { ProductForm } from './ProductForm';
import { useProduct, useSave } from './queries';
import { useReview } from './useReview';

const BLANK: ProductFacts = { name: '', brand: '', barcode: null, category: 'other', ingredientText: '' };

const STANDINGS = {
  approved: { tone: 'good', title: 'In the catalogue' },
  pending: { tone: 'neutral', title: 'Waiting in the queue' },
  rejected: { tone: 'caution', title: 'Not in the catalogue' },
} as const;

const SOURCES = {
  open_beauty_facts: OPEN_BEAUTY_FACTS_CREDIT,
  member: 'Sent in by a member.',
  editor: 'Added by an editor.',
};

function Standing({ product }: { product: EditorsProduct }) {
  const { approve, reject } = useReview(product);
  const { status, source } = product;
  return (
    <Notice {...STANDINGS[status]} message={SOURCES[source]}>
      {status === 'approved' && (
        <TextButton label="Remove from the catalogue" color="avoid" onPress={reject} />
      )}
      {status === 'rejected' && <TextButton label="Put it in the catalogue" onPress={approve} />}
    </Notice>
  );
}

function AddProduct() {
  const save = useSave();
  // Kept across tries, so that a lost reply cannot add it twice.
  const [id] = useState(() => newId());
  return (
    <ProductForm
      title="Add a product"
      opened={BLANK}
      submitLabel="Add to the catalogue"
      onSave={(body) => save(editorRoutes.addProduct, { params: { id }, body })}
    />
  );
}

function CorrectProduct({ product }: { product: EditorsProduct }) {
  const save = useSave();
  const [opened] = useState<ProductFacts>(product);
  return (
    <ProductForm
      title="Edit product"
      opened={opened}
      submitLabel="Save"
      onSave={(facts) =>
        save(editorRoutes.correctProduct, { params: { id: product.id }, body: changedFields(opened, facts) })
      }
    >
      <Standing product={product} />
    </ProductForm>
  );
}

function FetchedProduct({ id }: { id: string }) {
  const query = useProduct(id);
  if (query.data?.product) return <CorrectProduct product={query.data.product} />;
  return (
    <Screen title="Edit product">
      <NoItems query={query}>
        <EmptyState
          title="This product isn’t here"
          message="The link may be wrong, or the member who sent it in may have deleted her account."
        />
      </NoItems>
    </Screen>
  );
}

export default function ProductScreen({ id }: { id?: string }) {
  return id ? <FetchedProduct key={id} id={id} /> : <AddProduct />;
}
