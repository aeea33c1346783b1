import { zodResolver } from '@hookform/resolvers/zod';
import { newAgreementSchema, type NewAgreement } from '@muster/domain/organizations/agreement';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { BuildingsIcon } from '@/components/ui/icons';
import { Empty } from '@/components/ui/Placeholders';
import { SelectField } from '@/components/ui/SelectField';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNow } from '@/hooks/useNow';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { AdminPage } from '@/modules/admin/components/AdminPage';
import { Terms } from '../components/Terms';
import { usePossiblePartners } from '../hooks/usePossiblePartners';

export function NewAgreementScreen(): ReactElement {
  const partners = usePossiblePartners();
  const nameOf = useDepartmentName();
  const now = useNow();
  const { control, handleSubmit, formState } = useForm<NewAgreement>({
    resolver: zodResolver(newAgreementSchema),
    defaultValues: { partnerDeptId: undefined, expiresAt: null },
  });
  const { leave } = useLeaveGuard(formState.isDirty);
  const proposal = useOnlineAction(async (api, input: NewAgreement) => {
    await api.post('/agreements', input);
    showToast(t('agreements.sent', { name: nameOf(input.partnerDeptId) }));
  });
  const send = handleSubmit((input) => proposal.mutate(input, { onSuccess: () => leave() }));

  if (partners.length === 0 && !formState.isDirty) {
    return (
      <AdminPage title={t('agreements.propose')} kind="form">
        <Empty
          icon={BuildingsIcon}
          title={t('agreements.nobody')}
          message={t('agreements.nobodyMessage')}
        />
      </AdminPage>
    );
  }

  return (
    <AdminPage
      title={t('agreements.propose')}
      kind="form"
      footer={<Button grow label={t('agreements.send')} busy={proposal.isPending} onPress={send} />}
    >
      <Controller
        control={control}
        name="partnerDeptId"
        render={({ field: { value, onChange }, fieldState }) => (
          <SelectField
            label={t('agreements.department')}
            options={partners}
            value={value}
            error={fieldState.error?.message}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="expiresAt"
        render={({ field: { value, onChange } }) => (
          <DateField
            mode="datetime"
            label={t('agreements.ends')}
            placeholder={t('agreements.noEnd')}
            earliest={new Date(now)}
            value={value ? new Date(value) : null}
            onChange={(date) => onChange(date.toISOString())}
            onClear={() => onChange(null)}
          />
        )}
      />
      <Terms />
    </AdminPage>
  );
}
