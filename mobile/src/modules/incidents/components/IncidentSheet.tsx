import { incidentRecords } from '@muster/domain/incidents/incident';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useRecord } from '@/hooks/useRecords';
import { IncidentSummary } from './IncidentSummary';

/** The body of the map's sheet for a selected incident. */
export function IncidentSheet({ id }: { id: string }): ReactElement | null {
  const incident = useRecord(incidentRecords, id);
  if (!incident) return null;
  return (
    <Group inset gap="md">
      <IncidentSummary incident={incident} />
      <Button label={t('incidents.open')} onPress={() => router.push(`/incidents/${id}`)} />
    </Group>
  );
}
