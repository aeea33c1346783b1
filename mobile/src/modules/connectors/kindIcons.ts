import type { ConnectorKind } from '@muster/domain/connectors/kinds';
import {
  CrosshairIcon,
  DroneIcon,
  GaugeIcon,
  HashIcon,
  RssIcon,
  SecurityCameraIcon,
  SirenIcon,
  StackIcon,
  TruckIcon,
  type Icon,
} from '@/components/ui/icons';

export const KIND_ICONS: Record<ConnectorKind, Icon> = {
  cad_rms: SirenIcon,
  gis: StackIcon,
  iot: GaugeIcon,
  vehicle: TruckIcon,
  drone: DroneIcon,
  camera: SecurityCameraIcon,
  gunshot: CrosshairIcon,
  social: HashIcon,
  other: RssIcon,
};
