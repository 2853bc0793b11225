import { useTranslation } from 'react-i18next';
import { ScreenRow } from '../settings/ScreenRow';
import { useUsage } from '@/hooks/useUsage';
import { formatDollars } from '@/lib/usage/dollars';

/** The line in Settings: today's estimate and the budget. */
export function UsageRow() {
  const { t } = useTranslation();
  const { query, budget } = useUsage();
  const hint =
    query.data &&
    t('network.usage.rowHint', {
      spent: formatDollars(query.data.total),
      budget: budget === null ? t('network.usage.unlimited') : formatDollars(budget),
    });
  return <ScreenRow icon="wallet" label={t('network.usage.row')} hint={hint} screen="Usage" />;
}
