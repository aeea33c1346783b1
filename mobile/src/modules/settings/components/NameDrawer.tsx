import { zodResolver } from '@hookform/resolvers/zod';
import { profileChangeSchema } from '@muster/domain/accounts/user';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useChangeProfile } from '../hooks/useChangeProfile';

export function NameDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const { displayName, departmentId } = useMe();
  const change = useChangeProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileChangeSchema),
    defaultValues: { displayName },
  });
  const submit = handleSubmit(async (values) => {
    if (await change(values)) onClose();
  });

  return (
    <Drawer
      title={t('settings.changeName')}
      onClose={onClose}
      footer={<Button grow label={t('common.save')} onPress={submit} />}
    >
      <BoundTextField
        control={control}
        name="displayName"
        label={t('settings.name')}
        hint={departmentId ? t('auth.nameHint') : undefined}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => submit()}
      />
    </Drawer>
  );
}
