import { connectorRecords, type Connector } from '@muster/domain/connectors/connector';
import type { List } from '@muster/domain/input/list';
import { SECOND_MS } from '@muster/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';

const REFRESH_MS = 5 * SECOND_MS;

/** The connectors that the user administers, by name. */
export function useOwnConnectors(): Connector[] {
  return useRecords(connectorRecords)
    .flatMap(({ details }) => details ?? [])
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** A poll that changes nothing is not sent to phones, so its time is asked for while it is shown. */
export function useLiveConnectors(): Connector[] {
  const { api } = useServices();
  const isOnScreen = useIsOnScreen();
  const { data } = useQuery({
    queryKey: ['/connectors'],
    queryFn: async ({ signal }) => (await api.get<List<Connector>>('/connectors', { signal })).data,
    enabled: isOnScreen,
    refetchInterval: REFRESH_MS,
  });

  return useOwnConnectors().map((connector) => {
    const fetched = data?.items.find(({ id }) => id === connector.id);
    if (!fetched?.lastSyncAt || fetched.lastSyncAt <= (connector.lastSyncAt ?? ''))
      return connector;
    return { ...connector, lastSyncAt: fetched.lastSyncAt, refusedCount: fetched.refusedCount };
  });
}
