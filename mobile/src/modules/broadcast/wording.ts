import { t } from '@/configs/translations';
import type { Ending } from '@/modules/calls/peers/mySeat';

export function describeEnding({ reason, message }: Ending): string {
  return message ?? t(reason === 'ended' ? 'broadcast.ended' : `calls.endings.${reason}`);
}
