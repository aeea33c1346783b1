import type { Import, RefusedRow } from '@muster/domain/imports/import';
import { SECOND_MS } from '@muster/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { Button } from '@/components/ui/Button';
import { WarningCircleIcon } from '@/components/ui/icons';
import { Failed, Loading } from '@/components/ui/Placeholders';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useFetchedList } from '@/hooks/useFetchedList';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useServices } from '@/hooks/useServices';
import { AdminPage } from '@/modules/admin/components/AdminPage';
import { showOnMap } from '@/modules/map/showOnMap';
import { describeRowFault } from '@/modules/sources/describeFault';
import { ImportOutcome } from '../components/ImportOutcome';

function isUnderWay(result?: Import): boolean {
  return result?.state === 'running' || result?.undo === 'running';
}

function OutcomeWithRefusals({ result }: { result: Import }): ReactElement {
  const refusals = useFetchedList<RefusedRow>(`/imports/${result.id}/refusals`);
  return (
    <List
      {...refusals}
      header={<ImportOutcome summary={result} />}
      empty={{ icon: WarningCircleIcon, title: t('imports.refusedRows') }}
      renderItem={(refused) => (
        <Row title={t('imports.row', { row: refused.row })} detail={describeRowFault(refused)} />
      )}
    />
  );
}

function Actions({
  result,
  onUndone,
}: {
  result: Import;
  onUndone: () => Promise<unknown>;
}): ReactElement {
  const services = useServices();
  const confirm = useConfirm();
  const undo = useOnlineAction((api) => api.post(`/imports/${result.id}/undo`).then(onUndone));

  async function askToUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('imports.undoTitle', { name: result.fileName }),
      message: t('imports.undoMessage'),
      action: t('imports.undo'),
    });
    if (isConfirmed) undo.mutate();
  }

  return (
    <>
      <Button
        grow
        variant="outline"
        label={t('imports.undo')}
        busy={undo.isPending}
        onPress={() => void askToUndo()}
      />
      <Button
        grow
        label={t('imports.openMap')}
        onPress={() => showOnMap(services, { geometry: result.extent ?? undefined })}
      />
    </>
  );
}

export function ImportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { api } = useServices();
  const path = `/imports/${encodeURIComponent(id)}`;
  const { data, error, refetch } = useQuery({
    queryKey: [path],
    queryFn: async ({ signal }) => (await api.get<Import>(path, { signal })).data,
    refetchInterval: (query) => isUnderWay(query.state.data) && SECOND_MS,
  });

  const title = t('imports.one');
  if (!data) {
    return (
      <AdminPage title={title}>
        {error ? <Failed error={error} onRetry={refetch} /> : <Loading />}
      </AdminPage>
    );
  }

  const hasEnded = data.state !== 'running';
  const hasRefusals = hasEnded && data.refusedCount > 0;
  const canBeUndone = hasEnded && !data.undo && data.created + data.updated > 0;
  return (
    <AdminPage
      title={title}
      body={hasRefusals ? 'fixed' : 'rows'}
      footer={canBeUndone && <Actions result={data} onUndone={() => refetch()} />}
    >
      {hasRefusals ? <OutcomeWithRefusals result={data} /> : <ImportOutcome summary={data} />}
    </AdminPage>
  );
}
