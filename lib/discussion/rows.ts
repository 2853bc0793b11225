import type { Post } from '../post/types';
import type { Reply } from './thread';
import type { Discussion, DiscussionTab } from './types';

export type DiscussionRow = { key: string } & (
  | { type: 'start' | 'tabs' | 'end' }
  | { type: 'ancestor' | 'focus' | 'reaction'; post: Post }
  | { type: 'reply'; reply: Reply }
);

export function rowsOf(discussion: Discussion, tab: DiscussionTab): DiscussionRow[] {
  const { post, ancestors, missingParentId, replies, reactions } = discussion;
  const plain = (type: 'start' | 'tabs' | 'end') => ({ type, key: type });
  const showing = (type: 'ancestor' | 'focus' | 'reaction') => (each: Post) => ({
    type,
    key: `${type}:${each.id}`,
    post: each,
  });
  return [
    ...(missingParentId ? [plain('start')] : []),
    ...ancestors.map(showing('ancestor')),
    showing('focus')(post),
    plain('tabs'),
    ...(tab === 'thread'
      ? replies.map((reply) => ({ type: 'reply' as const, key: reply.post.id, reply }))
      : reactions.map(showing('reaction'))),
    plain('end'),
  ];
}
