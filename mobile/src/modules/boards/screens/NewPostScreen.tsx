import { zodResolver } from '@hookform/resolvers/zod';
import { isStaff } from '@muster/domain/accounts/roles';
import type { StaffUser } from '@muster/domain/accounts/user';
import { boardScopeSchema, newPostSchema, type BoardScope } from '@muster/domain/boards/post';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { Screen } from '@/components/layouts/Screen';
import { Button } from '@/components/ui/Button';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { usePartnerDepartments } from '@/hooks/useDepartments';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { ReadershipPicker } from '@/modules/conversations/components/ReadershipPicker';
import { addPost } from '../writes';

function NewPostForm({ author, board }: { author: StaffUser; board: BoardScope }): ReactElement {
  const { device } = useServices();
  const save = useSave();
  const partners = usePartnerDepartments();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(newPostSchema),
    defaultValues: { scope: board, departmentIds: [], title: '', body: '' },
  });
  const scope = useController({ control, name: 'scope' });
  const departments = useController({ control, name: 'departmentIds' });
  const { leave } = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async (input) => {
    const id = device.randomId();
    if (await save(addPost(id, author, input))) leave(`/boards/${id}`);
  });

  return (
    <Screen
      kind="form"
      title={t('boards.new')}
      footer={
        <Button grow label={t('boards.submit')} busy={formState.isSubmitting} onPress={submit} />
      }
    >
      <ReadershipPicker
        author={author}
        scopes={boardScopeSchema.options}
        partners={partners}
        scope={scope.field.value}
        onScope={scope.field.onChange}
        departmentIds={departments.field.value ?? []}
        onDepartments={departments.field.onChange}
        error={departments.fieldState.error?.message}
      />
      <BoundTextField control={control} name="title" label={t('boards.titleField')} />
      <BoundTextField
        multiline
        control={control}
        name="body"
        label={t('boards.bodyField')}
        style={styles.body}
      />
    </Screen>
  );
}

export function NewPostScreen(): ReactElement {
  const { scope } = useLocalSearchParams();
  const me = useMe();
  if (!isStaff(me)) return <NotFoundScreen />;
  return <NewPostForm author={me} board={boardScopeSchema.catch('internal').parse(scope)} />;
}

const styles = StyleSheet.create({ body: { minHeight: 160 } });
