import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CollectionSummary } from '@/db/collections/read';
import { usePauseCollectionMutation, useRunCollectionMutation } from '@/store/collections';
import { showFailure } from '@/store/overlays';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { useWhen } from './useWhen';

/** What a smart collection looks for and where, with its Pause or Resume. */
export function RuleCard({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const when = useWhen();
  const [setPaused] = usePauseCollectionMutation();
  const [run] = useRunCollectionMutation();
  const { id, terms, excludedTerms, matchMode, searchNetwork, lastRunAt } = collection;
  const paused = collection.state === 'paused';

  async function toggle() {
    const { error } = await setPaused({ id, paused: !paused });
    if (error) showFailure(error);
    else if (paused) void run(id);
  }

  return (
    <Card className="gap-3 p-5">
      <Text variant="overline" tone="muted">
        {t(`collections.detail.rule.${terms.length > 1 ? matchMode : 'one'}`)}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {terms.map((term) => (
          <Chip key={term} label={term} tint="accent" />
        ))}
        {excludedTerms.map((term) => (
          <Chip key={term} label={t('collections.detail.without', { term })} tint="danger" />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="min-w-[120px] flex-1 items-start">
          <Text variant="label">
            {t(`collections.detail.${searchNetwork ? 'fromNetwork' : 'fromTimeline'}`)}
          </Text>
          {lastRunAt !== null && (
            <Text variant="small" tone="muted">
              {t('collections.detail.checked', { when: when(lastRunAt) })}
            </Text>
          )}
        </View>
        <Button
          compact
          variant={paused ? 'primary' : 'quiet'}
          icon={paused ? 'play' : 'pause'}
          label={t(`collections.detail.${paused ? 'resume' : 'pause'}`)}
          onPress={toggle}
        />
      </View>
    </Card>
  );
}
