import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSaveLink } from '@/hooks/useSaveLink';
import { readableLink } from '@/lib/post/addresses';
import { linksOf } from '@/lib/post/facts';
import type { Post } from '@/lib/post/types';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** "Save link" for each address in a post. */
export function PostLinks({ post }: { post: Post }) {
  const { t } = useTranslation();
  const saveLink = useSaveLink();
  return [...new Set(linksOf(post))].map((url) => (
    <View
      key={url}
      role="group"
      aria-label={readableLink(url)}
      className="flex-row flex-wrap items-center justify-end gap-2 rounded-panel bg-page p-1.5 ps-4"
    >
      <Icon name="link" size={18} />
      <Text variant="label" tone="muted" numberOfLines={2} className="min-w-32 flex-1">
        {readableLink(url)}
      </Text>
      <Button
        variant="soft"
        compact
        label={t('readLater.saveLink')}
        onPress={() => saveLink(url)}
      />
    </View>
  ));
}
