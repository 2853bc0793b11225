import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Progress } from '@/components/ui/Progress';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUsage } from '@/hooks/useUsage';
import { affordable } from '@/lib/usage/budget';
import { formatDollars, LARGEST_BUDGET, readBudget } from '@/lib/usage/dollars';
import { showToast } from '@/store/overlays';

/** `spent` is what automatic work has cost today. */
export function BudgetForm({ spent }: { spent: number }) {
  const { t } = useTranslation();
  const { budget, chosenBudget, defaultBudget, setBudget, dayEndsAt } = useUsage();
  const [typed, setTyped] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const fallback =
    defaultBudget === null ? t('network.usage.unlimited') : formatDollars(defaultBudget);

  function save() {
    if (typed === null) return;
    const amount = typed.trim() ? readBudget(typed) : null;
    if (typeof amount === 'string') {
      const most = formatDollars(LARGEST_BUDGET);
      return setProblem(t(`network.usage.problems.${amount}`, { most }));
    }
    setBudget(amount);
    setTyped(null);
    showToast({ text: t('network.usage.saved'), icon: 'checkmark-circle' });
  }

  return (
    <Section title={t('network.usage.automatic')} note={t('network.usage.budgetNote')}>
      <View className="gap-4 p-3">
        <Text variant="name">
          {t(budget === null ? 'network.usage.spent' : 'network.usage.spentOf', {
            spent: formatDollars(spent),
            budget: formatDollars(budget ?? 0),
          })}
        </Text>
        {budget ? <Progress label={t('network.usage.budgetUsed')} value={spent / budget} /> : null}
        {budget !== null && affordable(budget - spent, 'postRead') < 1 && (
          <Banner
            icon="pause-circle"
            tint="warn"
            text={t(budget ? 'network.usage.budgetSpent' : 'network.usage.budgetOff', {
              time: dayEndsAt,
            })}
          />
        )}
        <Field
          label={t('network.usage.budget')}
          inputMode="decimal"
          placeholder={fallback}
          value={typed ?? chosenBudget?.toFixed(2) ?? ''}
          hint={t('network.usage.budgetHint', { budget: fallback })}
          error={problem}
          onChangeText={(text) => {
            setTyped(text);
            setProblem(null);
          }}
          onSubmitEditing={save}
        />
        <Button label={t('common.save')} compact disabled={typed === null} onPress={save} />
      </View>
    </Section>
  );
}
