import type { ReachStatus } from '@muster/domain/warnings/reach';
import { CheckCircleIcon, DeviceMobileIcon, RadioIcon, type Icon } from '@/components/ui/icons';
import type { Tone } from '@/styles/theme';

export const REACH_LOOKS: Record<ReachStatus, { tone: Tone; icon: Icon }> = {
  acknowledged: { tone: 'action', icon: CheckCircleIcon },
  delivered: { tone: 'pending', icon: DeviceMobileIcon },
  not_reached: { tone: 'danger', icon: RadioIcon },
};
