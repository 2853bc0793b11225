import { MINUTE } from '@/lib/time';
import { formatNumber, formatTime, i18n } from './i18n';

export { formatNumber, formatTime };

type Unit = 'thousands' | 'millions' | 'minutes' | 'hours' | 'days';

// Every card that scrolls by asks for a few of these, and there are only some hundreds.
const amounts: Record<string, string> = {};
const amount = (value: number, unit: Unit) =>
  (amounts[value + unit] ??= i18n.t(`common.formats.${unit}`, { value }));

/** 950, 1.2K, 48K, 3.4M. Hermes on iOS has no compact notation. */
export function formatCount(count: number): string {
  if (count < 1000) return formatNumber(count);
  const [unit, size] = count < 1e6 ? (['thousands', 1e3] as const) : (['millions', 1e6] as const);
  const value = count < size * 10 ? Math.floor((count * 10) / size) / 10 : Math.floor(count / size);
  return amount(value, unit);
}

/** now, 8m, 3h, 2d, then the date. */
export function formatAge(time: number, now: number): string {
  const minutes = Math.floor((now - time) / MINUTE);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return i18n.t('common.formats.now');
  if (hours < 1) return amount(minutes, 'minutes');
  if (days < 1) return amount(hours, 'hours');
  if (days < 7) return amount(days, 'days');
  const sameYear = new Date(time).getFullYear() === new Date(now).getFullYear();
  return formatTime(time, sameYear ? 'day' : 'date');
}
