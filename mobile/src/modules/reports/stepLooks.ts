import type { StepKind } from '@muster/domain/reports/steps';
import {
  ArrowCounterClockwiseIcon,
  ArrowsLeftRightIcon,
  CheckCircleIcon,
  EnvelopeIcon,
  EyeSlashIcon,
  SealCheckIcon,
  ShieldCheckIcon,
  WarningIcon,
  WrenchIcon,
  type Icon,
} from '@/components/ui/icons';
import type { Tone } from '@/styles/theme';

export const STEP_LOOKS: Record<StepKind, { icon: Icon; tone: Tone }> = {
  received: { icon: EnvelopeIcon, tone: 'muted' },
  verified: { icon: SealCheckIcon, tone: 'info' },
  made_hazard: { icon: WarningIcon, tone: 'danger' },
  cleared: { icon: ShieldCheckIcon, tone: 'action' },
  responding: { icon: WrenchIcon, tone: 'info' },
  handed_over: { icon: ArrowsLeftRightIcon, tone: 'info' },
  fixed: { icon: CheckCircleIcon, tone: 'action' },
  hidden: { icon: EyeSlashIcon, tone: 'muted' },
  reopened: { icon: ArrowCounterClockwiseIcon, tone: 'info' },
};
