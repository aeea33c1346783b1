import { formatNumber } from '@/utils/formatNumber';

export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(kilobytes / 1024, 1)} MB`;
}
