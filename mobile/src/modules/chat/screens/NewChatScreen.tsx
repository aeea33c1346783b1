import { zodResolver } from '@hookform/resolvers/zod';
import { canDispatch, isStaff } from '@muster/domain/accounts/roles';
import type { StaffUser } from '@muster/domain/accounts/user';
import { newChannelSchema, type NewChannel } from '@muster/domain/chat/channel';
import { isSeenBy } from '@muster/domain/incidents/access';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { Screen } from '@/components/layouts/Screen';
import { Button } from '@/components/ui/Button';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { usePartnerDepartments } from '@/hooks/useDepartments';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { ReadershipPicker } from '@/modules/conversations/components/ReadershipPicker';
import { openChannel } from '../writes';

interface Props {
  author: StaffUser;
  /** The chat takes its name, so only those who can see it are offered as readers. */
  object?: MapObject;
}

function scopesFor({ author, object }: Props): NewChannel['scope'][] {
  const mayBePublic = canDispatch(author) && (!object || object.visibility === 'public');
  return mayBePublic ? ['department', 'cross_agency', 'public'] : ['department', 'cross_agency'];
}

function NewChatForm({ author, object }: Props): ReactElement {
  const { device } = useServices();
  const save = useSave();
  const partners = usePartnerDepartments().filter(({ id }) => !object || isSeenBy(id, object));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(newChannelSchema),
    defaultValues: {
      name: object?.title ?? '',
      scope: partners.length > 0 ? 'cross_agency' : 'department',
      departmentIds: [],
    },
  });
  const scope = useController({ control, name: 'scope' });
  const departments = useController({ control, name: 'departmentIds' });
  const { leave } = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async (input) => {
    const id = device.randomId();
    if (!(await save(openChannel(id, author, { ...input, objectId: object?.id })))) return;
    leave(object ? `/chat/${id}?objectId=${object.id}` : `/chat/${id}`);
  });

  return (
    <Screen
      kind="form"
      title={t('chat.new')}
      footer={
        <Button grow label={t('chat.start')} busy={formState.isSubmitting} onPress={submit} />
      }
    >
      <BoundTextField
        control={control}
        name="name"
        label={t('chat.name')}
        hint={t(object ? 'chat.objectNameHint' : 'chat.nameHint')}
      />
      <ReadershipPicker
        author={author}
        scopes={scopesFor({ author, object })}
        partners={partners}
        scope={scope.field.value}
        onScope={scope.field.onChange}
        departmentIds={departments.field.value ?? []}
        onDepartments={departments.field.onChange}
        error={departments.fieldState.error?.message}
      />
    </Screen>
  );
}

export function NewChatScreen(): ReactElement {
  const { objectId } = useLocalSearchParams<{ objectId?: string }>();
  const me = useMe();
  const object = useRecord(objectRecords, objectId);
  if (!isStaff(me) || (objectId && !object)) return <NotFoundScreen />;
  return <NewChatForm author={me} object={object} />;
}
