import { STATUS_NAMES, type ShelfFilter } from '@hair/core/shelf';
import { memo } from 'react';
import { ChipChoice, optionsOf, SearchField } from '../../ui';

const { in_use, ...pastStatuses } = STATUS_NAMES;
const FILTERS = optionsOf<ShelfFilter>({ in_use, holy_grail: 'Holy grails', ...pastStatuses, all: 'All' });

interface Props {
  query: string;
  filter: ShelfFilter;
  onQuery: (query: string) => void;
  onFilter: (filter: ShelfFilter) => void;
}

export const ShelfFilters = memo(function ShelfFilters({ query, filter, onQuery, onFilter }: Props) {
  return (
    <>
      <SearchField label="Search your products" value={query} onChangeText={onQuery} />
      <ChipChoice scroll hideLabel label="Show" options={FILTERS} value={filter} onChange={onFilter} />
    </>
  );
});
