import type { WholeIncident } from '@muster/domain/incidents/incident';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useIncidentActions } from '../../hooks/useIncidentActions';

/** The footer of a resolved incident. */
export function ResolvedButtons({ incident }: { incident: WholeIncident }): ReactElement {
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
        onPress={close}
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
