import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGo } from '@/hooks/useGo';
import { useOpenBeside } from '@/hooks/usePanes';
import { queryRanges } from '@/lib/diary/search';
import type { ListedEntry } from '@/lib/diary/types';
import { matchRanges } from '@/lib/words/matcher';
import { PostFrame } from '../post/PostFrame';
import { ArchivedTime } from './ArchivedTime';
import { WritingPreview } from './WritingPreview';

interface Props {
  entry: ListedEntry;
  /** What was searched for. Without it, a collection's matched terms are highlighted. */
  query: string;
  renderFooter?: (entry: ListedEntry) => ReactNode;
}

export function EntryCard({ entry, query, renderFooter }: Props) {
  const go = useGo();
  const { post, postId, matchedTerms } = entry;
  const selected = useOpenBeside('DiaryEntry')?.postId === postId;
  return (
    <View className="pb-2">
      <PostFrame
        post={post}
        selected={selected}
        highlights={query ? queryRanges(post.text, query) : matchRanges(post, matchedTerms)}
        onPress={() => go('DiaryEntry', { postId })}
      >
        <WritingPreview entry={entry} />
        <ArchivedTime entry={entry} />
        {renderFooter?.(entry)}
      </PostFrame>
    </View>
  );
}
