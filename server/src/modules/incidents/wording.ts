import type { AlertText } from '@muster/domain/alerts/alert';
import type { Incident } from '@muster/domain/incidents/incident';
import type { Translated } from '@muster/domain/language';

export function broughtInText({ number, title }: Incident): Translated<AlertText> {
  return {
    en: { title: `Your department is on incident ${number}`, body: title },
    es: { title: `Su departamento participa en el incidente ${number}`, body: title },
  };
}

export function addedText({ number, title }: Incident): Translated<AlertText> {
  return {
    en: { title: `You are on incident ${number}`, body: title },
    es: { title: `Usted participa en el incidente ${number}`, body: title },
  };
}

export function inCommandText({ number, title }: Incident): Translated<AlertText> {
  return {
    en: { title: `You are in command of incident ${number}`, body: title },
    es: { title: `Usted está al mando del incidente ${number}`, body: title },
  };
}
