import type { UnrecognizedName } from '@hair/core/catalogue/editing';
import { count } from '@hair/core/text';
import { useMemo, useState } from 'react';
import { useReader } from '../../services/reader';
import { Badge, EmptyState, ListRow, ListScreen, Loading, RowGroup } from '../../ui';
import { AliasSheet } from './AliasSheet';
import { NoItems } from './NoItems';
import { useUnrecognizedNames } from './queries';

export default function UnrecognizedScreen() {
  const reader = useReader();
  const query = useUnrecognizedNames();
  const [open, setOpen] = useState<UnrecognizedName>();
  const names = query.data?.names;
  // A name leaves the list as soon as the reader has learned it.
  const items = useMemo(
    () =>
      reader && names
        ? names.filter(({ name }) => !reader.find(name)).map((each) => ({ ...each, id: each.name }))
        : [],
    [reader, names],
  );

  return (
    <>
      <ListScreen
        wide
        title="Unrecognized names"
        subtitle="From catalogue and submitted labels, most frequent first. Members’ own shelves are never read."
        items={items}
        renderItem={(item) => (
          <RowGroup>
            <ListRow
              title={item.name}
              detail={[item.example.brand, item.example.name].filter(Boolean).join(' · ')}
              trailing={<Badge label={count(item.labels, 'label')} />}
              onPress={() => setOpen(item)}
            />
          </RowGroup>
        )}
        empty={
          <NoItems query={query}>
            {reader ? (
              <EmptyState
                title="Every name is recognized"
                message="Look again after an import, or when members have sent in more products."
              />
            ) : (
              <Loading />
            )}
          </NoItems>
        }
      />
      {open && reader && (
        <AliasSheet unrecognized={open} reader={reader} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
}
