import type { AlertText } from '@muster/domain/alerts/alert';
import type { Translated } from '@muster/domain/language';

export function raisedText(caller: string): Translated<AlertText> {
  return {
    en: { title: `Emergency: ${caller}`, body: `${caller} needs help now.` },
    es: { title: `Emergencia: ${caller}`, body: `${caller} necesita ayuda ahora.` },
  };
}

export function endedText(caller: string, endedBy: string): Translated<AlertText> {
  return {
    en: { title: `Emergency over: ${caller}`, body: `Cancelled by ${endedBy}.` },
    es: { title: `Fin de la emergencia: ${caller}`, body: `Cancelada por ${endedBy}.` },
  };
}
