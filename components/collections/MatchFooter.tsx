import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** Why a post is in the collection, and the way to take it out. */
export function MatchFooter({
  terms,
  onRemove,
}: {
  terms: readonly string[];
  onRemove: () => void;
}) {
  const { t } = useTranslation();
  const matched = terms.length > 0;
  return (
    <View className="-mb-2 -me-1 -mt-3 flex-row items-center gap-1.5">
      <Icon
        name={matched ? 'pricetag' : 'hand-left'}
        size={13}
        tone={matched ? 'accent' : 'muted'}
      />
      <Text
        variant="label"
        tone={matched ? 'accent' : 'muted'}
        numberOfLines={2}
        className="flex-1"
      >
        {matched
          ? t('collections.detail.matched', { terms: terms.join(', ') })
          : t('collections.detail.byHand')}
      </Text>
      <IconButton
        variant="plain"
        icon="remove-circle-outline"
        label={t('collections.detail.remove')}
        onPress={onRemove}
      />
    </View>
  );
}
