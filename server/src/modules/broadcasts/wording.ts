import type { AlertText } from '@muster/domain/alerts/alert';
import type { Translated } from '@muster/domain/language';

export function liveAlert(hostName: string, channelName: string): Translated<AlertText> {
  return {
    en: { title: `${hostName} started a broadcast`, body: channelName },
    es: { title: `${hostName} inició una transmisión`, body: channelName },
  };
}
