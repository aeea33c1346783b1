import { SECOND_MS } from '@muster/domain/time';
import type { ReactElement } from 'react';
import { TimerIcon } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { useNow } from '@/hooks/useNow';
import { formatElapsed } from '../wording';

export function Elapsed({ since }: { since: string }): ReactElement {
  const now = useNow(SECOND_MS);
  return <Pill tone="muted" icon={TimerIcon} label={formatElapsed(now - Date.parse(since))} />;
}
