import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CollectionSummary } from '@/db/collections/read';
import { useGo } from '@/hooks/useGo';
import { useOpenBeside } from '@/hooks/usePanes';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { looksOf } from './looks';
import { useWhen } from './useWhen';

const TERMS_SHOWN = 3;

export function CollectionCard({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const go = useGo();
  const when = useWhen();
  const { id, name, type, terms, posts, changedAt } = collection;
  const { icon, tint, label } = looksOf(collection);
  const open = useOpenBeside('Collection')?.id === id;
  return (
    <Card className="mb-2">
      <Tap
        label={null}
        testID="collection"
        aria-current={open}
        onPress={() => go('Collection', { id })}
        className={`-m-px gap-3 rounded-panel border p-4 ${open ? 'border-accent' : 'border-transparent'}`}
      >
        <View className="flex-row items-center gap-3.5">
          <IconTile icon={icon} tint={tint} />
          <View className="flex-1 items-start gap-0.5">
            <Text variant="name" numberOfLines={2} className="max-w-full">
              {name}
            </Text>
            <Text variant="small" tone="muted">
              {t('collections.summary', {
                kind: t(label),
                posts: t('collections.posts', { count: posts }),
                when: when(changedAt),
              })}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} />
        </View>
        {type === 'smart' && (
          <View className="flex-row flex-wrap gap-1.5">
            {terms.slice(0, TERMS_SHOWN).map((term) => (
              <Chip key={term} label={term} />
            ))}
            {terms.length > TERMS_SHOWN && (
              <Chip label={t('collections.moreTerms', { count: terms.length - TERMS_SHOWN })} />
            )}
          </View>
        )}
      </Tap>
    </Card>
  );
}
