import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/locales/format';

/** Words a time as its clock time if that is today, and otherwise as its date. */
export function useWhen() {
  const today = formatTime(useNow(), 'date');
  return (time: number) => formatTime(time, formatTime(time, 'date') === today ? 'time' : 'date');
}
