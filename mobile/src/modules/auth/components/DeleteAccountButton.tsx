import type { MailedCode } from '@muster/domain/accounts/signIn';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { describeFailure } from '@/services/failure';

interface Props extends MailedCode {
  onDeleted: () => void;
}

/** For a deactivated member, who cannot sign in to reach Settings. */
export function DeleteAccountButton({ email, code, onDeleted }: Props): ReactElement {
  const { api } = useServices();
  const confirm = useConfirm();
  const deletion = useMutation({
    mutationFn: () => api.post('/auth/delete-account', { email, code }),
    onError: (failure) => showToast(describeFailure(failure), { tone: 'danger' }),
    onSuccess() {
      showToast(t('auth.deletion.done'));
      onDeleted();
    },
  });

  async function ask(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('auth.deletion.question', { email }),
      message: `${t('auth.deletion.message')}\n\n${t('auth.deletion.staffKeeps')}`,
      action: t('common.delete'),
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Button
      variant="plain"
      label={t('auth.deletion.title')}
      busy={deletion.isPending}
      onPress={ask}
    />
  );
}
