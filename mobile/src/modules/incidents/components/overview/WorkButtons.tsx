import type { WholeIncident } from '@muster/domain/incidents/incident';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useIncidentActions } from '../../hooks/useIncidentActions';
import { useMayRun } from '../../hooks/useIncidentParts';
import { DismissDrawer } from './DismissDrawer';
import { ResolveDrawer } from './ResolveDrawer';

interface Props {
  incident: WholeIncident;
}

/** The footer of an incident that is open or active. */
export function WorkButtons({ incident }: Props): ReactElement {
  const me = useMe();
  const mayRun = useMayRun(incident);
  const actions = useIncidentActions(incident.id);
  const [open, setOpen] = useState<'resolve' | 'dismiss' | null>(null);
  const ending = incident.state === 'open' ? 'dismiss' : 'resolve';
  const mayJoin = !mayRun && ![...incident.participantIds, ...incident.removedIds].includes(me.id);

  return (
    <>
      {mayRun && (
        <Button
          grow
          variant="outline"
          label={t(`incidents.${ending}`)}
          onPress={() => setOpen(ending)}
        />
      )}
      <Button
        grow
        variant={mayJoin ? 'outline' : 'filled'}
        label={t(mayRun ? 'tasks.assignTask' : 'tasks.add')}
        onPress={() => router.push(`/tasks/new?incidentId=${incident.id}`)}
      />
      {mayJoin && (
        <Button
          grow
          label={t('incidents.join')}
          busy={actions.isBusy}
          onPress={() => actions.add('participants', me.id)}
        />
      )}
      {open === 'resolve' && <ResolveDrawer incident={incident} onClose={() => setOpen(null)} />}
      {open === 'dismiss' && <DismissDrawer incident={incident} onClose={() => setOpen(null)} />}
    </>
  );
}

export function ResolvedButtons({ incident }: Props): ReactElement {
  const confirm = useConfirm();
  const actions = useIncidentActions(incident.id);

  async function close(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('incidents.closeTitle', { title: incident.title }),
      message: t('incidents.closeMessage'),
      action: t('incidents.close'),
    });
    if (isConfirmed) await actions.change({ state: 'closed' });
  }

  return (
    <>
      <Button
        grow
        variant="outline"
        label={t('incidents.close')}
        disabled={actions.isBusy}
        onPress={() => void close()}
      />
      <Button
        grow
        label={t('incidents.reopen')}
        disabled={actions.isBusy}
        onPress={() => actions.change({ state: 'active' })}
      />
    </>
  );
}
