import { zodResolver } from '@hookform/resolvers/zod';
import { joinSchema } from '@muster/domain/accounts/joinCode';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { BoundTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { describeFailure } from '@/services/failure';

export function JoinDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const { api, sync } = useServices();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { joinCode: '' },
  });
  const submit = handleSubmit(async (values) => {
    try {
      await api.post('/me/join', values);
    } catch (error) {
      return setError('joinCode', { message: describeFailure(error) });
    }
    await sync.catchUp();
    showToast(t('settings.joined'));
    onClose();
  });

  return (
    <Drawer
      title={t('settings.joinDepartment')}
      onClose={onClose}
      footer={
        <Button grow label={t('settings.join')} busy={formState.isSubmitting} onPress={submit} />
      }
    >
      <BoundTextField
        control={control}
        name="joinCode"
        label={t('auth.joinCode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
    </Drawer>
  );
}
