import { isWholeIncident, mayCallRoll } from '@muster/domain/incidents/access';
import type { Incident } from '@muster/domain/incidents/incident';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionTile, ActionTiles } from '@/components/ui/ActionTiles';
import { ChatCircleIcon, HandWavingIcon, MapTrifoldIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { CallTile } from '@/modules/calls/components/CallTile';
import { showOnMap } from '@/modules/map/showOnMap';
import { useIncidentActions } from '../hooks/useIncidentActions';

interface Props {
  incident: Incident;
  onRollCalled?: () => void;
}

export function IncidentTiles({ incident, onRollCalled }: Props): ReactElement {
  const { id, lat, lng, state, archived } = incident;
  const services = useServices();
  const me = useMe();
  const confirm = useConfirm();
  const actions = useIncidentActions(id);

  async function callRoll(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('incidents.rollCall.confirmTitle'),
      message: t('incidents.rollCall.confirmMessage'),
      action: t('incidents.rollCall.start'),
      harmless: true,
    });
    if (isConfirmed && (await actions.callRoll())) onRollCalled?.();
  }

  function locate(): void {
    const place = { lat, lng };
    showOnMap(services, archived ? { place } : { place, selection: { kind: 'incident', id } });
  }

  return (
    <ActionTiles>
      {isWholeIncident(incident) && (
        <ActionTile
          primary
          icon={ChatCircleIcon}
          label={t('incidents.chat')}
          onPress={() => router.push(`/chat/${id}`)}
        />
      )}
      <ActionTile icon={MapTrifoldIcon} label={t('common.map')} onPress={locate} />
      <CallTile channelId={id} />
      {state !== 'closed' && mayCallRoll(me, incident) && (
        <ActionTile
          icon={HandWavingIcon}
          label={t('incidents.rollCall.title')}
          busy={actions.isBusy}
          onPress={callRoll}
        />
      )}
    </ActionTiles>
  );
}
