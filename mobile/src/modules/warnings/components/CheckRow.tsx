import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import {
  BellRingingIcon,
  BroadcastIcon,
  CheckCircleIcon,
  GpsFixIcon,
  InfoIcon,
  LockSimpleIcon,
  NavigationArrowIcon,
  WarningCircleIcon,
  WarningDiamondIcon,
  XCircleIcon,
  type Icon,
} from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { askForLocation } from '@/services/myLocation';
import type { Services } from '@/services/services';
import { spacing, useColors, type Tone } from '@/styles/theme';
import { formatDistance } from '@/utils/formatDistance';
import { formatAge, formatClock } from '@/utils/formatTime';
import { hazardsCheckedAt } from '../hazardRefresh';
import type { Readiness } from '../hooks/useReadiness';
import type { ReadinessCheck, Remedy, Topic, Verdict } from '../readiness';
import { askFor, tracker } from '../tracking';

const TOPIC_ICONS: Record<Topic, Icon> = {
  location: NavigationArrowIcon,
  background: LockSimpleIcon,
  notifications: BellRingingIcon,
  fix: GpsFixIcon,
  hazards: WarningDiamondIcon,
  push: BroadcastIcon,
};

const MARKS: Record<Verdict, { icon: Icon; tone: Tone }> = {
  ok: { icon: CheckCircleIcon, tone: 'action' },
  note: { icon: InfoIcon, tone: 'muted' },
  limited: { icon: WarningCircleIcon, tone: 'pending' },
  blocked: { icon: XCircleIcon, tone: 'danger' },
};

const REMEDIES: Record<Remedy, (services: Services) => Promise<void>> = {
  allowLocation: askForLocation,
  allowTracking: (services) => askFor(services, 'tracking'),
  allowNotifications: (services) => askFor(services, 'notifications'),
  settings: () => Linking.openSettings(),
  restart: (services) => tracker(services).update(),
  sync: ({ sync }) => sync.catchUp(),
};

interface Props extends Pick<Readiness, 'fix' | 'now'> {
  check: ReadinessCheck;
}

export function CheckRow({ check, fix, now }: Props): ReactElement {
  const services = useServices();
  const colors = useColors();
  const units = useUnits();
  const { topic, finding, verdict, remedy } = check;
  const { icon: Mark, tone } = MARKS[verdict];
  const detail = t(`warnings.findings.${finding}`, {
    fixAge: fix ? formatAge(fix.recordedAt, now) : '',
    fixTime: fix ? formatClock(fix.recordedAt) : '',
    accuracy: fix ? formatDistance(fix.accuracyM, units) : '',
    hazardsAge: formatAge(hazardsCheckedAt(services), now),
  });

  return (
    <Row
      icon={TOPIC_ICONS[topic]}
      title={t(`warnings.topics.${topic}`)}
      detail={detail}
      trailing={<Mark size={24} weight="fill" color={colors[tone]} />}
    >
      {remedy && (
        <View style={styles.remedy}>
          <Button
            variant="outline"
            label={t(`warnings.remedies.${remedy}`)}
            onPress={() => REMEDIES[remedy](services).catch(services.device.reportError)}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ remedy: { marginTop: spacing.xs } });
