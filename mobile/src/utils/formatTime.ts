import { DAY_MS, HOUR_MS, MINUTE_MS } from '@muster/domain/time';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { isYesterday } from 'date-fns/isYesterday';
import { currentLanguage, t } from '@/configs/translations';
import { locales } from '@/configs/translations/locales';

type Instant = string | number | Date;

export function formatClock(instant: Instant): string {
  return format(instant, 'HH:mm');
}

export function formatDay(instant: Instant): string {
  if (isToday(instant)) return t('time.today');
  if (isYesterday(instant)) return t('time.yesterday');
  if (isTomorrow(instant)) return t('time.tomorrow');
  return format(instant, isThisYear(instant) ? locales[currentLanguage()].dayAndMonth : 'PP');
}

/** "Yesterday, 16:20" */
export function formatMoment(instant: Instant): string {
  return `${formatDay(instant)}, ${formatClock(instant)}`;
}

/** "34 min" */
export function formatDuration(ms: number): string {
  if (ms < HOUR_MS) return t('time.minutes', { count: Math.max(1, Math.floor(ms / MINUTE_MS)) });
  if (ms < DAY_MS) return t('time.hours', { count: Math.floor(ms / HOUR_MS) });
  return t('time.days', { count: Math.floor(ms / DAY_MS) });
}

/** "7 min ago" */
export function formatAge(instant: Instant, now: number): string {
  const ms = now - new Date(instant).getTime();
  return ms < MINUTE_MS ? t('time.justNow') : t('time.ago', { duration: formatDuration(ms) });
}
