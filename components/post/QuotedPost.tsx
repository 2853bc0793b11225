import { usePostActions } from '@/hooks/usePostActions';
import { pictureUrl } from '@/lib/post/pictures';
import type { Post } from '@/lib/post/types';
import { Avatar } from '../ui/Avatar';
import { Picture } from '../ui/Picture';
import { Box } from '../ui/primitives';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { PlayMark } from './PlayMark';
import { RichText } from './RichText';
import { filled, WORDS } from './words';

/** The post that `post` quotes, if it quotes one. */
export function QuotedPost({ post: { quoted, quotedId } }: { post: Post }) {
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
          <Box className="flex-row flex-wrap items-center gap-x-1.5">
            <Avatar uri={quoted.author.avatarUrl} size="tiny" />
            <Text variant="label" numberOfLines={1} className="shrink">
              {quoted.author.name}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={1} className="shrink-[4]">
              {filled(WORDS.handle, { handle: quoted.author.handle })}
            </Text>
          </Box>
          <Box className="flex-row gap-2.5">
            <RichText text={quoted.text} variant="small" numberOfLines={5} className="flex-1" />
            {picture && (
              <Box className="size-16 items-center justify-center">
                <Picture
                  uri={pictureUrl(picture.url, 'small')}
                  className="absolute size-full rounded-xl bg-control"
                />
                {picture.kind !== 'photo' && <PlayMark size={14} />}
              </Box>
            )}
          </Box>
        </>
      ) : (
        <Text variant="label" tone="muted">
          {WORDS.quoteMissing}
        </Text>
      )}
    </Tap>
  );
}
