import { MINUTE_MS } from '@muster/domain/time';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Group } from '@/components/layouts/Group';
import { Chips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { LinkIcon } from '@/components/ui/icons';
import { PickerBox } from '@/components/ui/PickerBox';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { ObjectPicker } from '@/modules/incidents/components/ObjectPicker';
import { formatDuration } from '@/utils/formatTime';
import type { TaskFieldProps } from '../hooks/useTaskForm';
import { useTaskLinks } from '../hooks/useTaskLinks';

const QUICK_DELAYS_MS = [15, 60, 240].map((minutes) => minutes * MINUTE_MS);

export function TitleField({ control }: TaskFieldProps): ReactElement {
  return (
    <BoundTextField
      control={control}
      name="title"
      label={t('tasks.fields.title')}
      placeholder={t('tasks.form.titlePlaceholder')}
    />
  );
}

export function DueField({ control }: TaskFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'dueAt' }).field;
  const delays = QUICK_DELAYS_MS.map((ms) => ({
    value: ms,
    label: t('tasks.form.dueIn', { duration: formatDuration(ms) }),
  }));
  return (
    <Group>
      <DateField
        mode="datetime"
        label={t('tasks.fields.due')}
        placeholder={t('tasks.form.none')}
        value={value ? new Date(value) : null}
        onChange={(date) => onChange(date.toISOString())}
        onClear={() => onChange(null)}
      />
      <Chips
        options={delays}
        chosen={[]}
        onPress={(ms) => onChange(new Date(Date.now() + ms).toISOString())}
      />
    </Group>
  );
}

export function ObjectField({ control }: TaskFieldProps): ReactElement {
  const { onChange } = useController({ control, name: 'objectId' }).field;
  const { incident, object } = useTaskLinks(useWatch({ control }));
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        icon={LinkIcon}
        label={t('tasks.linkedObject')}
        placeholder={t('tasks.form.none')}
        text={object?.title}
        onOpen={() => setOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && <ObjectPicker near={incident} onPick={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
