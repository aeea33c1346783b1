import type { NewPublicAlert } from '@muster/domain/alerts/publicAlert';
import { useMemo, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { Banner } from '@/components/ui/Banner';
import { NavigationArrowIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { MapPicture } from '@/modules/map/components/MapPicture';
import { MyPosition } from '@/modules/map/components/MyPosition';
import { formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { useHowFar } from '../hooks/usePublicAlerts';
import { AlertAreas } from './AlertAreas';

interface Props {
  alert: Required<NewPublicAlert>;
  departmentId: string | null;
}

/** An alert as residents read it, and so also its preview. */
export function AlertBody({ alert, departmentId }: Props): ReactElement {
  const { id, title, message, area, expiresAt } = alert;
  const sender = useDepartmentName()(departmentId);
  const howFar = useHowFar(area) ?? t('publicAlerts.noPosition');
  const drawn = useMemo(() => [{ id, title, area }], [id, title, area]);

  return (
    <>
      <Group gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {joinParts(sender, t('publicAlerts.until', { moment: formatMoment(expiresAt) }))}
        </Text>
      </Group>
      <Text selectable>{message}</Text>
      <Banner shape="card" tone="info" icon={NavigationArrowIcon} message={howFar} />
      <MapPicture fit={area}>
        <AlertAreas alerts={drawn} />
        <MyPosition />
      </MapPicture>
    </>
  );
}
