import type { Incident } from '@muster/domain/incidents/incident';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useServices } from '@/hooks/useServices';
import { keptFiles } from '@/services/keptFiles';
import { NoteDrawer } from './NoteDrawer';

export function TimelineButtons({ incident }: { incident: Incident }): ReactElement {
  const services = useServices();
  const [isWriting, setWriting] = useState(false);
  const exporting = useOnlineAction(async () => {
    const file = await keptFiles(services).download({
      path: `/incidents/${incident.id}/timeline.csv`,
      name: `incident-${incident.number}.csv`,
      type: 'text/csv',
    });
    await services.device.files.share(file);
  });

  return (
    <>
      <Button
        grow
        variant="outline"
        label={t('incidents.timeline.export')}
        busy={exporting.isPending}
        onPress={exporting.mutate}
      />
      {incident.state !== 'closed' && (
        <Button grow label={t('incidents.timeline.addNote')} onPress={() => setWriting(true)} />
      )}
      {isWriting && <NoteDrawer incident={incident} onClose={() => setWriting(false)} />}
    </>
  );
}
