import type { AlertKind } from '@muster/domain/alerts/alert';
import type { ReactElement } from 'react';
import {
  CheckSquareIcon,
  GaugeIcon,
  InfoIcon,
  LifebuoyIcon,
  MegaphoneIcon,
  PlugsIcon,
  ShieldCheckIcon,
  SirenIcon,
  WarningIcon,
  type Icon,
} from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useWayTo } from '@/hooks/useMyFix';
import { useServices } from '@/hooks/useServices';
import { pointAt } from '@/modules/map/drawing/geoJson';
import { useHowFarIsAlert } from '@/modules/publicAlerts/hooks/usePublicAlerts';
import type { Tone } from '@/styles/theme';
import { formatAge } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import type { ShownAlert } from '../localAlerts';
import { openAlert } from '../openAlert';

const LOOKS: Record<AlertKind, { icon: Icon; iconColor: Tone }> = {
  proximity: { icon: WarningIcon, iconColor: 'danger' },
  hazard: { icon: ShieldCheckIcon, iconColor: 'action' },
  sensor: { icon: GaugeIcon, iconColor: 'pending' },
  connector: { icon: PlugsIcon, iconColor: 'pending' },
  broadcast: { icon: MegaphoneIcon, iconColor: 'info' },
  emergency: { icon: LifebuoyIcon, iconColor: 'danger' },
  incident: { icon: SirenIcon, iconColor: 'muted' },
  task: { icon: CheckSquareIcon, iconColor: 'muted' },
  notice: { icon: InfoIcon, iconColor: 'muted' },
};

export function AlertRow({ alert, now }: { alert: ShownAlert; now: number }): ReactElement {
  const services = useServices();
  const { kind, title, body, place, createdAt, isRead } = alert;
  const way = useWayTo(place ? pointAt(place) : undefined);
  const wayToArea = useHowFarIsAlert(alert.id);
  return (
    <Row
      {...LOOKS[kind]}
      title={title}
      detail={body}
      detailLines={alert.link ? 3 : undefined}
      trailing={!isRead && <Pill label={t('alerts.new')} tone="info" />}
      onPress={() => openAlert(services, alert)}
    >
      <Text variant="caption" color="muted">
        {joinParts(formatAge(createdAt, now), way ?? wayToArea)}
      </Text>
    </Row>
  );
}
