import type { AlertText } from '@muster/domain/alerts/alert';
import type { Translated } from '@muster/domain/language';
import type { Arrival } from '@muster/domain/warnings/arrival';
import type { Warning } from '@muster/domain/warnings/warning';

export function warningText(
  { level, isApproximate }: Warning,
  title: string,
  advice: string,
): Translated<AlertText> {
  return {
    en: {
      title: level === 'zone' ? `Danger zone: ${title}` : `Hazard nearby: ${title}`,
      body: isApproximate ? `Your position is approximate. ${advice}`.trim() : advice,
    },
    es: {
      title: level === 'zone' ? `Zona de peligro: ${title}` : `Peligro cercano: ${title}`,
      body: isApproximate ? `Su posición es aproximada. ${advice}`.trim() : advice,
    },
  };
}

export function allClearText(title: string): Translated<AlertText> {
  return {
    en: { title: `All clear: ${title}`, body: 'This is no longer marked as a hazard.' },
    es: { title: `Fin del peligro: ${title}`, body: 'Ya no está señalado como peligro.' },
  };
}

export function arrivalText({ title, typeName }: Arrival): Translated<AlertText> {
  return {
    en: { title: `New nearby: ${title}`, body: typeName },
    es: { title: `Novedad cercana: ${title}`, body: typeName },
  };
}
