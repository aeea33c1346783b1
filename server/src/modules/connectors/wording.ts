import type { AlertText } from '@muster/domain/alerts/alert';
import type { Translated } from '@muster/domain/language';

export function outageAlert(feedName: string): Translated<AlertText> {
  return {
    en: {
      title: `${feedName} has stopped updating`,
      body: 'Three syncs in a row failed. Muster keeps trying.',
    },
    es: {
      title: `${feedName} dejó de actualizarse`,
      body: 'Fallaron tres sincronizaciones seguidas. Muster sigue intentándolo.',
    },
  };
}

export function gunshotAlert(title: string, feedName: string): Translated<AlertText> {
  const body = `${title} · ${feedName}`;
  return { en: { title: 'Gunshots detected', body }, es: { title: 'Disparos detectados', body } };
}

export function officialWarningAlert(event: string, area: string): Translated<AlertText> {
  return {
    en: { title: `Official warning: ${event}`, body: area },
    es: { title: `Aviso oficial: ${event}`, body: area },
  };
}
