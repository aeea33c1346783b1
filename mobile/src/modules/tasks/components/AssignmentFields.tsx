import { canDispatch } from '@muster/domain/accounts/roles';
import { isSeenBy, takesPart } from '@muster/domain/incidents/access';
import { incidentRecords } from '@muster/domain/incidents/incident';
import { isUnderWay } from '@muster/domain/incidents/states';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { CaretDownIcon, UserIcon } from '@/components/ui/icons';
import { PickerBox } from '@/components/ui/PickerBox';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { PersonPicker } from '@/modules/incidents/components/PersonPicker';
import { useColleagues } from '@/modules/incidents/hooks/useColleagues';
import { incidentOptions } from '@/modules/incidents/labels';
import type { TaskFieldProps } from '../hooks/useTaskForm';
import { useTaskLinks } from '../hooks/useTaskLinks';

export function IncidentField({ control }: TaskFieldProps): ReactElement | null {
  const me = useMe();
  const { value, onChange } = useController({ control, name: 'incidentId' }).field;
  const incidents = useRecords(incidentRecords).filter(
    (each) => each.id === value || (isUnderWay(each) && takesPart(me, each)),
  );
  if (incidents.length === 0) return null;
  return (
    <SelectField
      label={t('tasks.fields.incident')}
      placeholder={t('tasks.form.none')}
      hint={value ? undefined : t('tasks.form.noIncidentHint')}
      options={incidentOptions(incidents)}
      value={value}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}

export function AssigneeField({ control }: TaskFieldProps): ReactElement {
  const me = useMe();
  const nameOf = useDepartmentName();
  const { value, onChange } = useController({ control, name: 'assigneeId' }).field;
  const { incident, object, place } = useTaskLinks(useWatch({ control }));
  const people = useColleagues()(incident);
  const [isOpen, setOpen] = useState(false);

  if (!canDispatch(me)) {
    return (
      <SwitchRow
        icon={UserIcon}
        title={t('tasks.form.forMe')}
        detail={t('tasks.form.forMeDetail')}
        value={value === me.id}
        onChange={(isMine) => onChange(isMine ? me.id : null)}
      />
    );
  }

  const assignee = people.find(({ id }) => id === value);
  const missesObject = assignee && object && !isSeenBy(assignee.departmentId, object);
  return (
    <>
      <PickerBox
        icon={CaretDownIcon}
        label={t('tasks.fields.assignee')}
        placeholder={t('tasks.states.new')}
        hint={
          missesObject
            ? t('tasks.form.objectHidden', { department: nameOf(assignee.departmentId) })
            : undefined
        }
        text={assignee?.displayName}
        onOpen={() => setOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <PersonPicker
          title={t('tasks.fields.assignee')}
          people={people}
          chosenId={value}
          near={place}
          onPick={({ id }) => onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
