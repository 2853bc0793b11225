import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePostActions } from '@/hooks/usePostActions';
import { pictureUrl } from '@/lib/post/pictures';
import type { Post } from '@/lib/post/types';
import { Avatar } from '../ui/Avatar';
import { Picture } from '../ui/Picture';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { RichText } from './RichText';

/** The post that `post` quotes, if it quotes one. */
export function QuotedPost({ post: { quoted, quotedId } }: { post: Post }) {
  const { t } = useTranslation();
  const { open } = usePostActions();
  if (!quotedId) return null;
  const picture = quoted?.sensitive ? undefined : quoted?.media[0];
  return (
    <Tap
      label={null}
      onPress={() => open({ id: quotedId })}
      className="min-h-11 gap-1.5 rounded-[20px] border border-rule p-3"
    >
      {quoted ? (
        <>
          <View className="flex-row items-center gap-1.5">
            <Avatar uri={quoted.author.avatarUrl} size="tiny" />
            <Text variant="label" numberOfLines={1} className="shrink">
              {quoted.author.name}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={1} className="shrink-[4]">
              {t('post.handle', { handle: quoted.author.handle })}
            </Text>
          </View>
          <View className="flex-row gap-2.5">
            <RichText text={quoted.text} variant="small" numberOfLines={5} className="flex-1" />
            {picture && (
              <Picture
                uri={pictureUrl(picture.url, 'small')}
                className="size-16 rounded-xl bg-control"
              />
            )}
          </View>
        </>
      ) : (
        <Text variant="label" tone="muted">
          {t('post.quoteMissing')}
        </Text>
      )}
    </Tap>
  );
}
