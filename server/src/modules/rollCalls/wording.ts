import type { AlertText } from '@muster/domain/alerts/alert';
import type { Incident } from '@muster/domain/incidents/incident';
import type { Translated } from '@muster/domain/language';

export function rollCalledText({ title }: Incident): Translated<AlertText> {
  return {
    en: { title: 'Roll call: are you OK?', body: title },
    es: { title: 'Pase de lista: ¿se encuentra bien?', body: title },
  };
}

export function helpNeededText({ title }: Incident, name: string): Translated<AlertText> {
  return {
    en: { title: `${name} needs help`, body: title },
    es: { title: `${name} necesita ayuda`, body: title },
  };
}
