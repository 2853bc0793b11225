import { useState } from 'react';
import { chunk } from '@/lib/chunk';
import { pictureUrl } from '@/lib/post/pictures';
import type { Media, Post } from '@/lib/post/types';
import { viewMedia } from '@/store/overlays';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Box } from '../ui/primitives';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { PlayMark } from './PlayMark';
import { WORDS } from './words';

/** The frame's shape is known before any picture loads, so loading never moves the list. */
function aspectOf([first, second]: readonly Media[]): number {
  if (second || !first?.width || !first.height) return 3 / 2;
  return Math.min(2, Math.max(1, first.width / first.height));
}

export function PostMedia({ post, size = 'small' }: { post: Post; size?: 'small' | 'full' }) {
  const [uncoveredId, setUncoveredId] = useState<string | null>(null);
  const { media } = post;
  if (media.length === 0) return null;
  const frame = { aspectRatio: aspectOf(media) };

  if (post.sensitive && uncoveredId !== post.id) {
    return (
      <Tap
        label={WORDS.showSensitive}
        onPress={() => setUncoveredId(post.id)}
        className="w-full items-center justify-center gap-1.5 rounded-[20px] bg-control"
        style={frame}
      >
        <Icon name="eye-off" size={26} />
        <Text variant="label" tone="muted">
          {WORDS.sensitive}
        </Text>
        <Text variant="overline" tone="accent">
          {WORDS.show}
        </Text>
      </Tap>
    );
  }

  return (
    <Box testID="post-media" className="w-full gap-1 overflow-hidden rounded-[20px]" style={frame}>
      {chunk(media, 2).map((pair, line) => (
        <Box key={line} className="flex-1 flex-row gap-1">
          {pair.map((item, column) => (
            <Tap
              key={column}
              label={item.alt || WORDS.media[item.kind]}
              onPress={() => viewMedia(media, line * 2 + column)}
              className="flex-1 items-center justify-center bg-control"
            >
              <Picture uri={pictureUrl(item.url, size)} className="absolute size-full" />
              {item.kind !== 'photo' && <PlayMark size={28} />}
            </Tap>
          ))}
        </Box>
      ))}
    </Box>
  );
}
