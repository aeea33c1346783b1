import type { Incident } from '@muster/domain/incidents/incident';
import { isUnderWay } from '@muster/domain/incidents/states';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SirenIcon, UserPlusIcon } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { IncidentPills, SEVERITY_TONES } from './IncidentPills';

interface Props {
  incident: Incident & { unassignedCount?: number };
  /** By default the row opens the incident. */
  onPress?: () => void;
}

export function IncidentRow({ incident, onPress }: Props): ReactElement {
  const {
    id,
    title,
    number,
    severity,
    leadDeptId,
    createdAt,
    unassignedCount: count = 0,
  } = incident;
  const nameOf = useDepartmentName();
  const now = useNow();
  return (
    <Row
      icon={SirenIcon}
      iconColor={isUnderWay(incident) ? SEVERITY_TONES[severity] : 'muted'}
      title={title}
      detail={joinParts(number, nameOf(leadDeptId), formatAge(createdAt, now))}
      onPress={onPress ?? (() => router.push(`/incidents/${id}`))}
    >
      <IncidentPills incident={incident}>
        {count > 0 && (
          <Pill tone="muted" icon={UserPlusIcon} label={t('incidents.unassigned', { count })} />
        )}
      </IncidentPills>
    </Row>
  );
}
