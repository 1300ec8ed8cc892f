import type { InputOf, Route } from '@hair/core/api';
import { communityRoutes, type ListedPost, type Page } from '@hair/core/community';
import { keepPreviousData, useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type * as z from 'zod';
import { useAccount } from '../../services/account';
import { useInView } from '../../services/navigation';

/** The start of every community and moderation query's key. */
export const COMMUNITY = 'community';

/** A list that she has scrolled further than this is left as it is when she comes back to it. */
const PAGES_WORTH_REFETCHING = 3;

/** Marks every list as out of date. The one on screen is fetched again, and the others when she returns. */
export function useInvalidate(): () => Promise<void> {
  const queries = useQueryClient();
  return useCallback(() => queries.invalidateQueries({ queryKey: [COMMUNITY] }), [queries]);
}

/** Sends a change. The lists are refreshed after a refusal too, which usually means that they are stale. */
export function useChange() {
  const { api } = useAccount();
  const invalidate = useInvalidate();
  return async <R extends Route>(route: R, input: InputOf<R>): Promise<void> => {
    await api.call(route, input).catch((error: unknown) => {
      void invalidate();
      throw error;
    });
    await invalidate();
  };
}

/** The post as the feed last showed it, if it did. */
export function useListedPost(id: string): ListedPost | undefined {
  return useQueryClient()
    .getQueriesData<InfiniteData<Page<ListedPost>>>({ queryKey: [COMMUNITY, communityRoutes.feed.path] })
    .flatMap(([, feed]) => feed?.pages.flatMap(({ items }) => items) ?? [])
    .find((post) => post.id === id);
}

type PagedRoute<Item> = Route & { response: z.ZodType<Page<Item>> };

export type Pages<Item extends { id: string }> = ReturnType<typeof usePages<Item>>;

/** An endless list from the API, fetched only while its screen is the one in view. */
export function usePages<Item extends { id: string }>(route: PagedRoute<Item>, filter: object = {}) {
  const { api } = useAccount();
  const queries = useQueryClient();
  const enabled = useInView();
  const queryKey = [COMMUNITY, route.path, filter];

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor, signal }): Promise<Page<Item>> =>
      api.call(route, { query: { ...filter, cursor } } as InputOf<typeof route>, { signal }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ next }) => next,
    enabled,
    staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > PAGES_WORTH_REFETCHING ? Infinity : 0),
    placeholderData: keepPreviousData,
  });
  const { data, error } = query;

  // A list that is paged by offset can shift between two pages.
  const items = useMemo(
    () => [...new Map(data?.pages.flatMap((page) => page.items.map((item) => [item.id, item]))).values()],
    [data],
  );

  return {
    items,
    error,
    loading: query.isPending || query.isPlaceholderData,
    hasMore: query.hasNextPage,
    /** What failed was the next page, and not the list as a whole. */
    stoppedShort: query.isFetchNextPageError,
    loadMore: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
    /** Starts again from the top. */
    refresh: () => {
      queries.setQueryData<InfiniteData<Page<Item>>>(
        queryKey,
        (old) => old && { pages: old.pages.slice(0, 1), pageParams: old.pageParams.slice(0, 1) },
      );
      return queries.invalidateQueries({ queryKey: [COMMUNITY] });
    },
  };
}
