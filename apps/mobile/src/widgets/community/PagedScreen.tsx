import RefreshCw from '@lucide/icons/icons/refresh-cw';
import { useState, type ComponentProps } from 'react';
import { IconButton, ListScreen, Loading, Row } from '../../ui';
import { OutOfDate, RemoteFailure } from '../RemoteFailure';
import type { Pages } from './queries';

type Props<Item extends { id: string }> = Omit<ComponentProps<typeof ListScreen<Item>>, 'items'> & {
  pages: Pages<Item>;
};

/** A screen for an endless list, with its loading, offline and failed states. */
export function PagedScreen<Item extends { id: string }>({
  pages,
  empty,
  end,
  action,
  children,
  ...screen
}: Props<Item>) {
  const { items, error, loadMore } = pages;
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    return pages.refresh().finally(() => setRefreshing(false));
  }

  function inPlaceOfItems() {
    if (error) return <RemoteFailure what="The community" error={error} onRetry={refresh} />;
    return pages.loading ? <Loading /> : empty;
  }

  function afterItems() {
    if (pages.stoppedShort) return <OutOfDate what="The community" error={error} onRetry={loadMore} />;
    return pages.hasMore ? <Loading /> : end;
  }

  return (
    <ListScreen
      {...screen}
      items={items}
      action={
        <Row gap={4}>
          {action}
          {/* A browser, a keyboard and a screen reader cannot pull the list down. */}
          <IconButton label="Refresh" icon={RefreshCw} color="accent" onPress={refresh} />
        </Row>
      }
      empty={inPlaceOfItems()}
      end={items.length > 0 ? afterItems() : undefined}
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      onEndReached={() => void loadMore()}
    >
      {children}
      {error && items.length > 0 && !pages.stoppedShort && (
        <OutOfDate what="The community" error={error} onRetry={refresh} />
      )}
    </ListScreen>
  );
}
