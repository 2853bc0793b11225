import { MINUTE } from '@/lib/time';
import { formatNumber, i18n, type DateFormat } from './i18n';

export const formatTime = (time: number, format: DateFormat) =>
  i18n.t(`common.formats.${format}`, { time });

export { formatNumber };

/** 950, 1.2K, 48K, 3.4M. Hermes on iOS has no compact notation. */
export function formatCount(count: number): string {
  if (count < 1000) return formatNumber(count);
  const [unit, size] = count < 1e6 ? (['thousands', 1e3] as const) : (['millions', 1e6] as const);
  const value = count < size * 10 ? Math.floor((count * 10) / size) / 10 : Math.floor(count / size);
  return i18n.t(`common.formats.${unit}`, { value });
}

/** now, 8m, 3h, 2d, then the date. */
export function formatAge(time: number, now: number): string {
  const minutes = Math.floor((now - time) / MINUTE);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return i18n.t('common.formats.now');
  if (hours < 1) return i18n.t('common.formats.minutes', { value: minutes });
  if (days < 1) return i18n.t('common.formats.hours', { value: hours });
  if (days < 7) return i18n.t('common.formats.days', { value: days });
  const sameYear = new Date(time).getFullYear() === new Date(now).getFullYear();
  return formatTime(time, sameYear ? 'day' : 'date');
}
