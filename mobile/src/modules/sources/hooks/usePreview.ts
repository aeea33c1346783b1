import { limits } from '@muster/domain/limits';
import type { Preview } from '@muster/domain/sources/preview';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/hooks/useServices';

export type PreviewQuery = UseQueryResult<Preview>;

/** Asks again whenever `body` changes, and shows the last answer meanwhile. */
export function usePreview(path: string, body: object, isEnabled: boolean): PreviewQuery {
  const { api } = useServices();
  const timeout = limits.pollTimeMs + limits.readTimeMs;
  return useQuery({
    queryKey: [path, body],
    queryFn: async ({ signal }) => (await api.post<Preview>(path, body, { signal, timeout })).data,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}
