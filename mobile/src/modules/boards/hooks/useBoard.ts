import { postRecords, type BoardScope, type Post } from '@muster/domain/boards/post';
import { useMemo } from 'react';
import { useFetchedList, type FetchedList } from '@/hooks/useFetchedList';
import { useIsFirstSync } from '@/hooks/useFreshness';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { Local } from '@/store/records';

export function archivePath(scope: BoardScope): string {
  return `/posts?archived=true&scope=${scope}`;
}

/** Pinned posts, then the most recently active, and then the archive, paged from the server. */
export function useBoard(scope: BoardScope): FetchedList<Local<Post>> {
  const { sync } = useServices();
  const isFirstSync = useIsFirstSync();
  const records = useRecords(postRecords);
  const archive = useFetchedList<Post>(archivePath(scope));

  const items = useMemo(() => {
    const kept = records
      .filter((post) => post.scope === scope)
      .sort((a, b) => Number(b.pinned) - Number(a.pinned) || b.activeAt.localeCompare(a.activeAt));
    const keptIds = new Set(kept.map(({ id }) => id));
    return [...kept, ...archive.items.filter(({ id }) => !keptIds.has(id))];
  }, [records, archive.items, scope]);

  return {
    ...archive,
    items,
    isLoading: archive.isLoading || isFirstSync,
    refresh: () => Promise.all([sync.catchUp(), archive.refresh()]),
  };
}
