import type { Incident, IncidentState, Severity } from '@muster/domain/incidents/incident';
import type { ReactElement, ReactNode } from 'react';
import {
  ArchiveIcon,
  CheckCircleIcon,
  ClockIcon,
  HeartbeatIcon,
  WarningCircleIcon,
} from '@/components/ui/icons';
import { Pill, PillRow, type PillProps } from '@/components/ui/Pill';
import { t } from '@/configs/translations';
import type { Tone } from '@/styles/theme';
import { severityLabel } from '../labels';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  1: 'danger',
  2: 'pending',
  3: 'info',
  4: 'muted',
};

const STATE_LOOKS: Record<IncidentState, Omit<PillProps, 'label'>> = {
  open: { tone: 'pending', icon: ClockIcon },
  active: { tone: 'action', icon: HeartbeatIcon },
  resolved: { tone: 'info', icon: CheckCircleIcon },
  closed: { tone: 'muted', icon: ArchiveIcon },
};

interface Props {
  incident: Incident;
  children?: ReactNode;
}

export function IncidentPills({ incident: { severity, state }, children }: Props): ReactElement {
  return (
    <PillRow>
      <Pill
        tone={SEVERITY_TONES[severity]}
        icon={WarningCircleIcon}
        label={severityLabel(severity)}
      />
      <Pill {...STATE_LOOKS[state]} label={t(`incidents.states.${state}`)} />
      {children}
    </PillRow>
  );
}
