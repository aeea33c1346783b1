import type { WholeIncident } from '@muster/domain/incidents/incident';
import type { ReactElement } from 'react';
import { Drawer } from '@/components/layouts/Drawer';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useDepartmentName, usePartnerDepartments } from '@/hooks/useDepartments';
import { useIncidentActions } from '../../hooks/useIncidentActions';

interface Props {
  incident: WholeIncident;
  onClose: () => void;
}

export function DepartmentsDrawer({ incident, onClose }: Props): ReactElement {
  const { departmentIds, leadDeptId } = incident;
  const nameOf = useDepartmentName();
  const confirm = useConfirm();
  const actions = useIncidentActions(incident.id);
  const partnerIds = usePartnerDepartments().map(({ id }) => id);
  const listedIds = [...new Set([...departmentIds, ...partnerIds])].sort((a, b) =>
    nameOf(a).localeCompare(nameOf(b)),
  );

  async function withdraw(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('incidents.people.removeTitle', { name: nameOf(id) }),
      message: t('incidents.people.withdrawMessage'),
      action: t('common.remove'),
    });
    if (isConfirmed) await actions.remove('departments', id);
  }

  return (
    <Drawer title={t('incidents.people.departments')} onClose={onClose}>
      {listedIds.map((id) => (
        <ChoiceCard
          key={id}
          role="checkbox"
          title={nameOf(id)}
          detail={id === leadDeptId ? t('incidents.people.lead') : undefined}
          checked={departmentIds.includes(id)}
          disabled={id === leadDeptId || actions.isBusy}
          onPress={() =>
            departmentIds.includes(id) ? withdraw(id) : actions.add('departments', id)
          }
        />
      ))}
    </Drawer>
  );
}
