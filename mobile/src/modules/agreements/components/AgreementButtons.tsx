import { MINUTE_MS } from '@muster/domain/time';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useLeave } from '@/hooks/useLeave';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import type { Standing } from '../standing';

// The answer comes once every shared object has been withdrawn.
const ENDING_TIMEOUT_MS = 2 * MINUTE_MS;

interface Props {
  id: string;
  standing: Standing;
  partnerName: string;
}

export function AgreementButtons({ id, standing, partnerName }: Props): ReactElement {
  const confirm = useConfirm();
  const leave = useLeave();
  const acceptance = useOnlineAction((api) => api.post(`/agreements/${id}/accept`));
  const ending = useOnlineAction(async (api) => {
    await api.delete(`/agreements/${id}`, { timeout: ENDING_TIMEOUT_MS });
    leave();
  });
  const endLabel = t(`agreements.ending.${standing}.action`);

  async function end(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`agreements.ending.${standing}.title`, { name: partnerName }),
      message: t(`agreements.ending.${standing}.message`),
      action: endLabel,
    });
    if (isConfirmed) ending.mutate();
  }

  return (
    <>
      <Button grow variant="outline" label={endLabel} busy={ending.isPending} onPress={end} />
      {standing === 'ourTurn' && (
        <Button
          grow
          label={t('agreements.accept')}
          busy={acceptance.isPending}
          onPress={acceptance.mutate}
        />
      )}
    </>
  );
}
