import { canDispatch } from '@muster/domain/accounts/roles';
import { isInForce, publicAlertRecords, type PublicAlert } from '@muster/domain/alerts/publicAlert';
import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/layouts/RecordLoader';
import { Screen } from '@/components/layouts/Screen';
import { Button } from '@/components/ui/Button';
import { MegaphoneIcon } from '@/components/ui/icons';
import { Empty } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import { showOnMap } from '@/modules/map/showOnMap';
import { AlertBody } from '../components/AlertBody';

function Buttons({ id, title, area }: PublicAlert): ReactElement {
  const services = useServices();
  const confirm = useConfirm();
  const withdrawal = useOnlineAction((api) => api.delete(`/public-alerts/${id}`));

  async function withdraw(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('publicAlerts.withdrawTitle', { title }),
      message: t('publicAlerts.withdrawMessage'),
      action: t('publicAlerts.withdraw'),
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <>
      {canDispatch(useMe()) && (
        <Button
          grow
          variant="outline"
          label={t('publicAlerts.withdraw')}
          busy={withdrawal.isPending}
          onPress={withdraw}
        />
      )}
      <Button
        grow
        label={t('objects.showOnMap')}
        onPress={() => showOnMap(services, { geometry: area })}
      />
    </>
  );
}

export function PublicAlertScreen(): ReactElement {
  const now = useServerNow();
  const title = t('publicAlerts.title');
  return (
    <RecordLoader kind={publicAlertRecords} path="/public-alerts" title={title}>
      {(alert) =>
        isInForce(alert, now) ? (
          <Screen title={title} footer={<Buttons {...alert} />}>
            <AlertBody alert={alert} departmentId={alert.departmentId} />
          </Screen>
        ) : (
          <Screen title={title}>
            <Empty
              icon={MegaphoneIcon}
              title={t('publicAlerts.ended')}
              message={t('publicAlerts.endedMessage')}
            />
          </Screen>
        )
      }
    </RecordLoader>
  );
}
