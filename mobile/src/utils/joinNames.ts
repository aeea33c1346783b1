import { t } from '@/configs/translations';

/** "Fire, Police and Utilities", for use in a sentence. */
export function joinNames(names: string[]): string {
  const last = names.at(-1) ?? '';
  return names.length > 1 ? t('chat.list', { others: names.slice(0, -1).join(', '), last }) : last;
}
