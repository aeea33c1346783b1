import type { RecordKind, SyncedRecord } from '@muster/domain/sync/feed';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { isRefusal } from '@/services/failure';
import type { Local } from '@/store/records';
import { Failed, Loading } from '../ui/Placeholders';
import { NotFoundScreen } from './NotFoundScreen';
import { Screen } from './Screen';

interface Props<Shape extends SyncedRecord> {
  kind: RecordKind<Shape>;
  /** The server's list of this kind, such as `/tasks`. */
  path: string;
  title: string;
  children: (record: Local<Shape>) => ReactElement;
}

/** Shows the route's record from the copy, or fetches one that is too old or too new to be there. */
export function RecordLoader<Shape extends SyncedRecord>(props: Props<Shape>): ReactElement {
  const { kind, path, title, children } = props;
  const { api } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const held = useRecord(kind, id);
  const { data, error, refetch } = useQuery({
    // What was fetched is forgotten once the copy has it, so it cannot outlast the user's access.
    queryKey: [path, id, held ? 'held' : 'missing'],
    gcTime: 0,
    enabled: !held,
    queryFn: async () => (await api.get<Shape>(`${path}/${encodeURIComponent(id)}`)).data,
  });

  if (isRefusal(error)) return <NotFoundScreen />;
  const record = held ?? data;
  if (record) return children(record);
  return (
    <Screen title={title}>
      {error ? <Failed error={error} onRetry={refetch} /> : <Loading />}
    </Screen>
  );
}
