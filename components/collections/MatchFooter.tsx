import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const ICONS = { matched: 'pricetag', imported: 'download', byHand: 'hand-left' } as const;

interface Props {
  terms: readonly string[];
  imported: boolean;
  onRemove: () => void;
}

/** Why a post is in the collection, and the way to take it out. */
export function MatchFooter({ terms, imported, onRemove }: Props) {
  const { t } = useTranslation();
  const unmatched = imported ? 'imported' : 'byHand';
  const reason = terms.length > 0 ? 'matched' : unmatched;
  return (
    <View className="-mb-2 -me-1 -mt-3 flex-row items-center gap-1.5">
      <Icon name={ICONS[reason]} size={13} tone="accent" />
      <Text variant="label" tone="accent" numberOfLines={2} className="shrink py-2">
        {t(`collections.detail.${reason}`, { terms: terms.join(', ') })}
      </Text>
      <IconButton
        variant="plain"
        icon="remove-circle-outline"
        label={t('collections.detail.remove')}
        onPress={onRemove}
        className="ms-auto"
      />
    </View>
  );
}
