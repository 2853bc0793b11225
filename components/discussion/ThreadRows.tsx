import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePostActions } from '@/hooks/usePostActions';
import type { Reply } from '@/lib/discussion/thread';
import type { Discussion } from '@/lib/discussion/types';
import { LivePost } from '../post/LivePost';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

/** Any deeper, and a card would be too narrow to read on a small phone. */
const DEEPEST_INDENT = 3;

/** Ties a row to the next one, under the avatars. */
export function Linked({ children }: PropsWithChildren) {
  return (
    <View className="pb-2">
      <View className="absolute bottom-0 start-[38px] h-4 w-0.5 bg-accent-pale" />
      {children}
    </View>
  );
}

/** Stands for the posts before the earliest one that is shown. */
export function ThreadStart({ discussion, loading }: { discussion: Discussion; loading: boolean }) {
  const { t } = useTranslation();
  const { open } = usePostActions();
  const { missingParentId: id, parentAbsence } = discussion;
  if (!id) return null;
  return (
    <Linked>
      {parentAbsence ? (
        <Banner
          icon={parentAbsence === 'postDeleted' ? 'trash' : 'lock-closed'}
          tint="muted"
          text={t(`discussion.parent.${parentAbsence}`)}
          className="mb-2 min-h-11"
        />
      ) : (
        <Button
          variant="quiet"
          compact
          busy={loading}
          label={t('discussion.earlier')}
          onPress={() => open({ id })}
          className="mb-2"
        />
      )}
    </Linked>
  );
}

export function ReplyRow({ reply: { post, depth, detached, unseenCount } }: { reply: Reply }) {
  const { t } = useTranslation();
  const { open } = usePostActions();
  return (
    <View className="flex-row">
      {Array.from({ length: Math.min(depth, DEEPEST_INDENT) }, (_, level) => (
        <View key={level} className="me-1.5 ms-1 w-0.5 bg-accent-pale" />
      ))}
      <View className="flex-1">
        {detached && (
          <Text variant="small" tone="muted" className="px-3 pb-1.5 pt-1">
            {t('discussion.detached')}
          </Text>
        )}
        <LivePost post={post} inThread />
        {unseenCount > 0 && (
          <View className="flex-row pb-2 ps-3">
            <Chip
              icon="chatbubbles"
              tint="accent"
              label={t('discussion.branch', { count: unseenCount })}
              onPress={() => open(post)}
            />
          </View>
        )}
      </View>
    </View>
  );
}
