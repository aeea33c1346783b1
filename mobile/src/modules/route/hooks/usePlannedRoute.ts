import type { Route } from '@muster/domain/routing/route';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { useHazards } from '@/modules/map/hooks/useHazards';
import { connectionStore } from '@/store/connection';
import type { Ends } from './useEnds';

export interface PlannedRoute {
  route: Route | undefined;
  error: Error | null;
  /** A hazard has appeared or changed since. Planning sends my position, so it awaits my tap. */
  isOutdated: boolean;
  planAgain: () => void;
}

export function usePlannedRoute({ from, to }: Ends): PlannedRoute {
  const { api, queries } = useServices();
  const hazardVersions = useHazards().map(({ id, updatedAt }) => `${id} ${updatedAt}`);
  // The hazards that a starting app is about to receive are no news to the server.
  const isStarting = useStored(connectionStore, ({ status }) => status === 'connecting');
  const params = { from: `${from?.lat},${from?.lng}`, to: `${to?.lat},${to?.lng}` };
  const queryKey = ['/route', params];
  const { data, error } = useQuery({
    queryKey,
    queryFn: async ({ signal }) => ({
      route: (await api.get<Route>('/route', { params, signal })).data,
      knownVersions: new Set(hazardVersions),
    }),
    enabled: !!from && !!to && !isStarting,
    // A route from an earlier visit knows nothing of the hazards since.
    gcTime: 0,
  });

  return {
    route: data?.route,
    error,
    isOutdated: !!data && hazardVersions.some((version) => !data.knownVersions.has(version)),
    // The old route goes at once, so that it is not taken for the answer if planning fails.
    planAgain: () => void queries.resetQueries({ queryKey }),
  };
}
