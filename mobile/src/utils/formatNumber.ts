import { i18n } from '@/configs/translations';

// Making a formatter costs far more than using one, most of all on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

/** With exactly `decimals` places, or with those the number has. */
export function formatNumber(value: number, decimals?: number): string {
  const key = `${i18n.language} ${decimals}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(i18n.language, {
      minimumFractionDigits: decimals ?? 0,
      maximumFractionDigits: decimals ?? 10,
    });
  formatters.set(key, formatter);
  return formatter.format(value);
}
