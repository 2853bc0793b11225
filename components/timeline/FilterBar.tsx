import { useTranslation } from 'react-i18next';
import { useFilter } from '@/hooks/useFeed';
import { SWITCHES } from '@/lib/timeline/filter';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

/** Says which filters are on, in one line whatever they are, so the posts beneath never shift. */
export function FilterBar({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const filter = useFilter();
  const on = [
    ...(filter.groupBy === 'screenName' ? [t('timeline.groups.screenName')] : []),
    ...SWITCHES.filter((name) => filter[name]).map((name) => t(`timeline.on.${name}`)),
    ...(filter.mutedWords.length > 0
      ? [t('timeline.on.muted', { count: filter.mutedWords.length })]
      : []),
  ];
  const tone = on.length > 0 ? 'accent' : 'muted';
  const summary = on.join(' · ') || t('timeline.on.nothing');
  return (
    <Tap
      label={t('timeline.filters')}
      accessibilityHint={summary}
      onPress={onPress}
      className="mx-3 min-h-11 flex-row items-center gap-2 rounded-control px-3"
    >
      <Icon name="options" size={18} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {summary}
      </Text>
      <Badge count={on.length} />
      <Icon name="chevron-down" size={14} tone={tone} />
    </Tap>
  );
}
