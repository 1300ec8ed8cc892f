import { formatBarcode } from '@hair/core/barcodes';
import { dayOf, formatDay } from '@hair/core/calendar';
import type { Saved } from '@hair/core/records';
import { RATING_NAMES, RATINGS, STATUS_NAMES, type Product } from '@hair/core/shelf';
import Columns2 from '@lucide/icons/icons/columns-2';
import Pencil from '@lucide/icons/icons/pencil';
import ScanText from '@lucide/icons/icons/scan-text';
import Trash from '@lucide/icons/icons/trash';
import { memo, useDeferredValue } from 'react';
import { useAccount } from '../../services/account';
import { useLabels } from '../../services/labels';
import { useNav } from '../../services/navigation';
import { useRecord } from '../../services/records';
import {
  ChipChoice,
  Later,
  ListRow,
  Loading,
  optionsOf,
  RatingInput,
  Row,
  RowGroup,
  Screen,
  Stack,
  SwitchRow,
  TARGET,
  Text,
  TextButton,
  useFeedback,
  useGoBack,
  useTextScale,
} from '../../ui';
import { Missing } from '../../widgets/Missing';
import { Credit } from '../../widgets/products/Credit';
import { FitNotes } from '../../widgets/products/fit/FitNotes';
import { FlagCards } from '../../widgets/products/fit/FlagCards';
import { IngredientList } from '../../widgets/products/fit/IngredientList';
import { VerdictBanner } from '../../widgets/products/fit/VerdictBanner';
import { brandAndCategory } from '../../widgets/products/ProductRow';

interface TakeProps {
  product: Saved<Product>;
  onChange: (changes: Partial<Product>) => Promise<void>;
}

function HerTake({ product, onChange }: TakeProps) {
  const textScale = useTextScale();
  const [first, ...others] = RATINGS.map((rating) => (
    <Row key={rating} spread wrap gap={0}>
      {/* Names of one width, so that on a narrow screen all three rows wrap alike. */}
      <Text variant="strong" style={{ minWidth: 80 * textScale }}>
        {RATING_NAMES[rating]}
      </Text>
      <RatingInput
        hideLabel
        label={RATING_NAMES[rating]}
        value={product[rating]}
        onChange={(score) => onChange({ [rating]: score })}
      />
    </Row>
  ));
  return (
    <>
      <ChipChoice
        hideLabel
        label="Status"
        options={optionsOf(STATUS_NAMES)}
        value={product.status}
        onChange={(status) => onChange({ status })}
      />
      <RowGroup>
        <Stack gap={0} style={{ paddingVertical: 8 }}>
          {first}
          <Later height={others.length * TARGET}>{others}</Later>
        </Stack>
        <SwitchRow
          title="Holy grail"
          value={product.holyGrail}
          onChange={(holyGrail) => onChange({ holyGrail })}
        />
      </RowGroup>
    </>
  );
}

const FitToday = memo(function FitToday({ product }: { product: Saved<Product> }) {
  const { records } = useAccount();
  const labels = useLabels();
  if (!labels) return <Loading label="Reading the label" />;
  const label = labels.label(product);
  const fit = labels.fit(product);
  return (
    <>
      <VerdictBanner fit={fit} />
      <FlagCards label={label} fit={fit} />
      <FitNotes label={label} category={product.category} />
      <IngredientList
        label={label}
        fit={fit}
        corrections={product.corrections}
        onCorrect={(corrections) => records.update('product', product.id, { corrections })}
      />
    </>
  );
});

export default function ProductScreen({ id }: { id: string }) {
  const nav = useNav();
  const goBack = useGoBack();
  const { records } = useAccount();
  const { confirm, toast } = useFeedback();
  const product = useRecord('product', id);
  // Her stars answer first, and the long label below them follows.
  const labeled = useDeferredValue(product ?? null, null);
  if (!product) return <Missing what="product" />;

  const change: TakeProps['onChange'] = (changes) => records.update('product', id, changes);
  const edit = () => nav.navigate('EditProduct', { id });

  async function remove() {
    const sure = await confirm({
      title: 'Delete this product?',
      message: 'Its label and your ratings go with it. To keep them, mark it finished or retired instead.',
      confirm: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    goBack();
    await records.remove('product', id);
    toast('Product deleted');
  }

  return (
    <Screen
      title={product.name}
      subtitle={brandAndCategory(product)}
      action={<TextButton label="Edit" icon={Pencil} onPress={edit} />}
    >
      <HerTake product={product} onChange={change} />
      {labeled && labeled.ingredientText !== '' && <FitToday product={labeled} />}
      <Later>
        <RowGroup>
          {product.ingredientText === '' && (
            <ListRow
              icon={ScanText}
              title="Add the ingredients"
              detail="Then we can say how it fits your hair."
              onPress={edit}
            />
          )}
          <ListRow
            icon={Columns2}
            title="Compare with another"
            onPress={() => nav.navigate('CompareProducts', { first: id })}
          />
          <ListRow danger icon={Trash} title="Delete product" trailing={false} onPress={remove} />
        </RowGroup>
        <Text variant="small" color="quiet" center>
          Added {formatDay(dayOf(product.addedAt))}
          {product.barcode !== null && ` · Barcode ${formatBarcode(product.barcode)}`}
        </Text>
        <Credit catalogIds={[product.catalogId]} />
      </Later>
    </Screen>
  );
}
