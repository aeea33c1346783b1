import type { List } from '@muster/domain/input/list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isRefusal } from '@/services/failure';
import { useServices } from './useServices';

const PAGE_SIZE = 50;
const NO_ITEMS: never[] = [];

export interface FetchedList<Item> {
  items: Item[];
  isLoading: boolean;
  error: Error | null;
  refresh: () => Promise<unknown>;
  loadMore: () => void;
}

/** A long history that is paged from the server on demand. Its query key is `[path]`. */
export function useFetchedList<Item>(path: string): FetchedList<Item> {
  const { api } = useServices();
  const query = useInfiniteQuery({
    queryKey: [path],
    initialPageParam: null as string | null,
    async queryFn({ pageParam, signal }) {
      const params = { limit: PAGE_SIZE, cursor: pageParam };
      return (await api.get<List<Item>>(path, { params, signal })).data;
    },
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  return {
    // The pages that came earlier must not outlast the user's access.
    items: isRefusal(query.error) ? NO_ITEMS : items,
    isLoading: query.isPending,
    error: query.error,
    refresh: () => query.refetch(),
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
