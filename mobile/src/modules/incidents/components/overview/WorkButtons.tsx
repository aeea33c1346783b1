import type { WholeIncident } from '@muster/domain/incidents/incident';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useIncidentActions } from '../../hooks/useIncidentActions';
import { useMayJoin, useMayRun } from '../../hooks/useIncidentRights';
import { DismissDrawer } from './DismissDrawer';
import { ResolveDrawer } from './ResolveDrawer';

/** The footer of an incident that is open or active. */
export function WorkButtons({ incident }: { incident: WholeIncident }): ReactElement {
  const me = useMe();
  const mayRun = useMayRun(incident);
  const actions = useIncidentActions(incident.id);
  const [open, setOpen] = useState<'resolve' | 'dismiss' | null>(null);
  const ending = incident.state === 'open' ? 'dismiss' : 'resolve';
  const mayJoin = useMayJoin(incident) && !mayRun;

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
