import type { Route } from '@muster/domain/routing/route';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/hooks/useServices';
import type { Ends } from './useEnds';

export function usePlannedRoute({ from, to }: Ends): UseQueryResult<Route> {
  const { api } = useServices();
  const params = { from: `${from?.lat},${from?.lng}`, to: `${to?.lat},${to?.lng}` };
  return useQuery({
    queryKey: ['/route', params],
    queryFn: async ({ signal }) => (await api.get<Route>('/route', { params, signal })).data,
    enabled: !!from && !!to,
    // A route from an earlier visit knows nothing of the hazards since.
    gcTime: 0,
  });
}
