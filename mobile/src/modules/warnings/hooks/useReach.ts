import type { List } from '@muster/domain/input/list';
import { limits } from '@muster/domain/limits';
import { SECOND_MS } from '@muster/domain/time';
import type { PersonInRange } from '@muster/domain/warnings/reach';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useServices } from '@/hooks/useServices';

const REFRESH_MS = 4 * SECOND_MS;

/** The people in range of a hazard. They move without any record changing, so it is polled. */
export function useReach(hazardId: string): UseQueryResult<PersonInRange[]> {
  const { api } = useServices();
  const isOnScreen = useIsOnScreen();
  const path = `/objects/${encodeURIComponent(hazardId)}/reach`;
  return useQuery({
    queryKey: [path],
    enabled: isOnScreen,
    refetchInterval: REFRESH_MS,
    async queryFn({ signal }) {
      const params = { limit: limits.pageSize };
      return (await api.get<List<PersonInRange>>(path, { params, signal })).data.items;
    },
  });
}
