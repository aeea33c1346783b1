import type { ReactElement } from 'react';
import { CheckCircleIcon, ClockIcon, PaperPlaneRightIcon } from '@/components/ui/icons';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { t } from '@/configs/translations';
import type { Standing } from '../standing';

const LOOKS: Record<Standing, Omit<PillProps, 'label'>> = {
  active: { tone: 'action', icon: CheckCircleIcon },
  ourTurn: { tone: 'pending', icon: ClockIcon },
  theirTurn: { tone: 'info', icon: PaperPlaneRightIcon },
};

export function StandingPill({ standing }: { standing: Standing }): ReactElement {
  return <Pill {...LOOKS[standing]} label={t(`agreements.states.${standing}`)} />;
}
