import type { Translated } from '@muster/domain/language';

export function signInMail(code: string): Translated<{ subject: string; text: string }> {
  return {
    en: {
      subject: 'Your Muster sign-in code',
      text: `Your Muster code is ${code}\n\nIt works once, for 10 minutes.\nIf you did not ask for it, ignore this email.\n`,
    },
    es: {
      subject: 'Su código de acceso a Muster',
      text: `Su código de Muster es ${code}\n\nSirve una sola vez, durante 10 minutos.\nSi no lo solicitó, ignore este correo.\n`,
    },
  };
}
