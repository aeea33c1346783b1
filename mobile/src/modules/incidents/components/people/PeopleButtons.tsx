import type { WholeIncident } from '@muster/domain/incidents/incident';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useColleagues } from '../../hooks/useColleagues';
import { useIncidentActions } from '../../hooks/useIncidentActions';
import { PersonPicker } from '../PersonPicker';
import { DepartmentsDrawer } from './DepartmentsDrawer';

export function PeopleButtons({ incident }: { incident: WholeIncident }): ReactElement {
  const actions = useIncidentActions(incident.id);
  const others = useColleagues()(incident).filter(
    ({ id }) => !incident.participantIds.includes(id),
  );
  const [open, setOpen] = useState<'departments' | 'person' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <>
      <Button
        grow
        variant="outline"
        label={t('incidents.people.departments')}
        onPress={() => setOpen('departments')}
      />
      <Button
        grow
        label={t('incidents.people.add')}
        busy={actions.isBusy}
        onPress={() => setOpen('person')}
      />
      {open === 'departments' && <DepartmentsDrawer incident={incident} onClose={close} />}
      {open === 'person' && (
        <PersonPicker
          title={t('incidents.people.add')}
          people={others}
          near={incident}
          onPick={({ id }) => actions.add('participants', id)}
          onClose={close}
        />
      )}
    </>
  );
}
