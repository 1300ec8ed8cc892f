import { searchBottles } from '@hair/core/shelf';
import { useDeferredValue, useState } from 'react';
import { useToday } from '../../services/time';
import { Field, SearchField, Sheet, Text, TextButton } from '../../ui';
import { ProductRow } from '../../widgets/products/ProductRow';
import { useFirstFew } from '../../widgets/products/useFirstFew';
import type { Candidate } from './CompareScreen';
import { scanDetail } from './scanDetail';

interface Props {
  candidates: readonly Candidate[];
  onPick: (id: string) => void;
}

function Group({ title, candidates, onPick }: Props & { title: string }) {
  const today = useToday();
  const { shown, hidden, showMore } = useFirstFew(candidates, 3);
  if (shown.length === 0) return null;
  return (
    <Field label={title}>
      {shown.map((each) => (
        <ProductRow
          key={each.id}
          product={each}
          detail={'source' in each ? scanDetail(each, today) : undefined}
          onPress={() => onPick(each.id)}
        />
      ))}
      {hidden.length > 0 && <TextButton label={`Show more (${hidden.length})`} onPress={showMore} />}
    </Field>
  );
}

export function BottlePicker({ candidates, onPick, onClose }: Props & { onClose: () => void }) {
  const [query, setQuery] = useState('');
  const found = searchBottles(candidates, useDeferredValue(query));
  return (
    <Sheet title="Pick a product" onClose={onClose}>
      <SearchField label="Search your shelf and scans" value={query} onChangeText={setQuery} />
      <Group title="Recent scans" candidates={found.filter((each) => 'source' in each)} onPick={onPick} />
      <Group title="Your shelf" candidates={found.filter((each) => 'status' in each)} onPick={onPick} />
      {found.length === 0 && (
        <Text color="quiet" center>
          {query ? 'Nothing of yours goes by that name.' : 'Check another product to compare it here.'}
        </Text>
      )}
    </Sheet>
  );
}
