import type { AlertText } from '@muster/domain/alerts/alert';
import type { PublicAlert } from '@muster/domain/alerts/publicAlert';
import type { Translated } from '@muster/domain/language';

export function issuedText({ title, message }: PublicAlert): Translated<AlertText> {
  return {
    en: { title: `Public alert: ${title}`, body: message },
    es: { title: `Alerta pública: ${title}`, body: message },
  };
}

export function withdrawnText({ title }: PublicAlert): Translated<AlertText> {
  return {
    en: { title: `Withdrawn: ${title}`, body: 'This public alert no longer applies.' },
    es: { title: `Retirada: ${title}`, body: 'Esta alerta pública ya no está vigente.' },
  };
}
