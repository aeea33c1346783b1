import type { Fault, RowFault } from '@muster/domain/sources/faults';
import { t } from '@/configs/translations';

export function describeFault({ code, detail = '' }: Fault): string {
  return t(`imports.faults.${code}`, { detail }).trim();
}

export function describeRowFault({ code, detail }: RowFault): string {
  const reason = t(`imports.rowFaults.${code}`);
  return detail ? `${reason} (${detail})` : reason;
}
