import { zodResolver } from '@hookform/resolvers/zod';
import { emergencyNumberSchema } from '@muster/domain/organizations/organization';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { useChangeOrganization } from '../hooks/useChangeOrganization';

const formSchema = z.object({ emergencyNumber: emergencyNumberSchema });

interface Props {
  emergencyNumber: string;
  onClose: () => void;
}

export function EmergencyNumberDrawer({ emergencyNumber, onClose }: Props): ReactElement {
  const change = useChangeOrganization();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { emergencyNumber },
  });
  const save = handleSubmit((values) => change.mutate(values, { onSuccess: onClose }));

  return (
    <Drawer
      title={t('admin.organization.emergencyNumber')}
      onClose={onClose}
      footer={<Button grow label={t('common.save')} busy={change.isPending} onPress={save} />}
    >
      <BoundTextField
        control={control}
        name="emergencyNumber"
        label={t('admin.organization.phoneNumber')}
        hint={t('admin.organization.emergencyHint')}
        keyboardType="phone-pad"
        autoComplete="off"
      />
    </Drawer>
  );
}
