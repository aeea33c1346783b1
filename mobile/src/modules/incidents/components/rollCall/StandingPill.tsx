import type { Standing } from '@muster/domain/incidents/rollCall';
import type { ReactElement } from 'react';
import { CheckCircleIcon, ClockIcon, LifebuoyIcon } from '@/components/ui/icons';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { t } from '@/configs/translations';

export const STANDING_LOOKS: Record<Standing, Omit<PillProps, 'label'>> = {
  ok: { tone: 'action', icon: CheckCircleIcon },
  waiting: { tone: 'pending', icon: ClockIcon },
  help: { tone: 'danger', icon: LifebuoyIcon },
};

export function StandingPill({ standing }: { standing: Standing }): ReactElement {
  return <Pill {...STANDING_LOOKS[standing]} label={t(`incidents.rollCall.${standing}`)} />;
}
