import { useTranslation } from 'react-i18next';
import { Body } from '@/components/ui/Body';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Breakdown } from '@/components/usage/Breakdown';
import { BudgetForm } from '@/components/usage/BudgetForm';
import { LimitBanner } from '@/components/usage/LimitBanner';
import { TodayCard } from '@/components/usage/TodayCard';
import { useUsage } from '@/hooks/useUsage';

export default function UsageScreen() {
  const { t } = useTranslation();
  const { query, dayEndsAt } = useUsage();
  return (
    <Screen title={t('network.usage.title')} subtitle={t('network.usage.subtitle')}>
      <LimitBanner />
      <Loaded query={query} shape="rows">
        {(usage) => (
          <Body>
            <TodayCard usage={usage} dayEndsAt={dayEndsAt} />
            <BudgetForm spent={usage.automatic} />
            <Breakdown items={usage.items} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
