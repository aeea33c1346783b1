import type { AlertText } from '@muster/domain/alerts/alert';
import type { Translated } from '@muster/domain/language';

const NEWS = {
  agreement_proposed: { en: 'Sharing agreement proposed', es: 'Acuerdo de intercambio propuesto' },
  agreement_accepted: { en: 'Sharing agreement accepted', es: 'Acuerdo de intercambio aceptado' },
  agreement_ended: { en: 'Sharing agreement ended', es: 'Acuerdo de intercambio finalizado' },
  agreement_expired: { en: 'Sharing agreement expired', es: 'Acuerdo de intercambio vencido' },
  proposal_dropped: { en: 'Sharing proposal closed', es: 'Propuesta de intercambio cerrada' },
} satisfies Record<string, Translated<string>>;

export type AgreementNews = keyof typeof NEWS;

export function agreementPush(news: AgreementNews, otherParty: string): Translated<AlertText> {
  return {
    en: { title: NEWS[news].en, body: `With ${otherParty}.` },
    es: { title: NEWS[news].es, body: `Con ${otherParty}.` },
  };
}
