import { incidentRecords } from '@muster/domain/incidents/incident';
import { isUnderWay } from '@muster/domain/incidents/states';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useRecords } from '@/hooks/useRecords';

interface Props {
  objectId: string;
  onOpen?: () => void;
}

/** Leads to the incident under way that links an object, if there is one. */
export function OpenIncidentButton({ objectId, onOpen }: Props): ReactElement | null {
  const incident = useRecords(incidentRecords).find(
    (each) => isUnderWay(each) && each.objectIds?.includes(objectId),
  );
  if (!incident) return null;
  return (
    <Button
      variant="outline"
      label={t('incidents.open')}
      onPress={() => {
        onOpen?.();
        router.push(`/incidents/${incident.id}`);
      }}
    />
  );
}
