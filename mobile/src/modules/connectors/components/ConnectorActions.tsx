import type { Connector } from '@muster/domain/connectors/connector';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionTile, ActionTiles } from '@/components/ui/ActionTiles';
import {
  ArrowsClockwiseIcon,
  PauseIcon,
  PencilSimpleIcon,
  PlayIcon,
  TrashIcon,
} from '@/components/ui/icons';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useLeave } from '@/hooks/useLeave';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { PATIENT } from '../connectorForm';

export function ConnectorActions({
  connector: { id, name, status },
}: {
  connector: Connector;
}): ReactElement {
  const confirm = useConfirm();
  const leave = useLeave();
  const path = `/connectors/${id}`;
  const setPaused = useOnlineAction((api, paused: boolean) => api.patch(path, { paused }));
  const sync = useOnlineAction(async (api) => {
    await api.post(`${path}/sync`);
    showToast(t('connectors.syncing', { name }), { tone: 'info' });
  });
  const remove = useOnlineAction((api) => api.delete(path, PATIENT).then(() => leave()));

  async function askToDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('connectors.deleteTitle', { name }),
      message: t('connectors.deleteMessage'),
      action: t('connectors.delete'),
    });
    if (isConfirmed) remove.mutate();
  }

  return (
    <ActionTiles>
      {status === 'paused' ? (
        <ActionTile
          primary
          icon={PlayIcon}
          label={t('connectors.resume')}
          busy={setPaused.isPending}
          onPress={() => setPaused.mutate(false)}
        />
      ) : (
        <>
          <ActionTile
            primary
            icon={ArrowsClockwiseIcon}
            label={t('connectors.syncNow')}
            busy={sync.isPending}
            onPress={sync.mutate}
          />
          <ActionTile
            icon={PauseIcon}
            label={t('connectors.pause')}
            busy={setPaused.isPending}
            onPress={() => setPaused.mutate(true)}
          />
        </>
      )}
      <ActionTile
        icon={PencilSimpleIcon}
        label={t('common.edit')}
        onPress={() => router.push(`/admin/connectors/${id}/edit`)}
      />
      <ActionTile
        icon={TrashIcon}
        label={t('common.delete')}
        busy={remove.isPending}
        onPress={askToDelete}
      />
    </ActionTiles>
  );
}
