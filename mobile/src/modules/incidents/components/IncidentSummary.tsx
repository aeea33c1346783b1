import { isWholeIncident } from '@muster/domain/incidents/access';
import type { Incident } from '@muster/domain/incidents/incident';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { RecordTitle } from '@/components/ui/RecordTitle';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useNow } from '@/hooks/useNow';
import { formatAge, formatDuration } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { IncidentPills } from './IncidentPills';

/** "Led by Fire · with Police, Utilities · 34 min" */
function useByline(incident: Incident): string {
  const nameOf = useDepartmentName();
  const now = useNow();
  if (!isWholeIncident(incident)) return formatAge(incident.createdAt, now);

  const { leadDeptId, departmentIds, createdAt, resolvedAt, closedAt } = incident;
  const departments = departmentIds
    .filter((id) => id !== leadDeptId)
    .map(nameOf)
    .join(', ');
  const endedAt = new Date(resolvedAt ?? closedAt ?? now).getTime();
  return joinParts(
    t('incidents.ledBy', { department: nameOf(leadDeptId) }),
    departments && t('incidents.with', { departments }),
    formatDuration(endedAt - Date.parse(createdAt)),
  );
}

export function IncidentSummary({ incident }: { incident: Incident }): ReactElement {
  const byline = useByline(incident);
  return (
    <Group>
      <View>
        <RecordTitle title={incident.title} role="heading" />
        <Text variant="detail" color="muted">
          {byline}
        </Text>
      </View>
      <IncidentPills incident={incident} />
    </Group>
  );
}
