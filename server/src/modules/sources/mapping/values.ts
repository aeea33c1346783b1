import type { Cell } from '../source';

const PLAIN = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d{1,2})?$/i;
const DECIMAL_COMMA = /^[-+]?(\d+,(\d{1,2}|\d{4,})|(0|\d{4,}),\d{3})$/;
const COMMA_GROUPS = /^[-+]?\d{1,3}((,\d{3})+\.\d+|(,\d{3}){2,})$/;

/** Undefined for what is no number, and for "1,060", which is one to some and a thousand to others. */
export function toNumber(cell: Cell | undefined): number | undefined {
  if (typeof cell !== 'string') return typeof cell === 'number' ? cell : undefined;
  if (PLAIN.test(cell)) return Number(cell);
  const text = cell.replace('−', '-').replace(/(?<=\d)[\s'’](?=\d{3}\b)/g, '');
  if (PLAIN.test(text)) return Number(text);
  if (DECIMAL_COMMA.test(text)) return Number(text.replace(',', '.'));
  return COMMA_GROUPS.test(text) ? Number(text.replaceAll(',', '')) : undefined;
}

export function toBoolean(cell: Cell | undefined): boolean | undefined {
  if (/^(true|yes|y|sí|1|on|online)$/i.test(String(cell))) return true;
  return /^(false|no|n|0|off|offline)$/i.test(String(cell)) ? false : undefined;
}
