import type { AlertText } from '@muster/domain/alerts/alert';
import type { CallKind } from '@muster/domain/calls/call';
import type { Translated } from '@muster/domain/language';

export function ringingPush(title: string, caller: string, kind: CallKind): Translated<AlertText> {
  const isVideo = kind === 'video';
  return {
    en: { title, body: `${isVideo ? 'Video' : 'Audio'} call from ${caller}` },
    es: { title, body: `${isVideo ? 'Videollamada' : 'Llamada'} de ${caller}` },
  };
}
