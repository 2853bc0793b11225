import { findEntry } from '@/db/diary/read';
import { cachePosts, findPost } from '@/db/posts';
import { FailureError } from '@/lib/failure';
import { postIdIn } from '@/lib/post/addresses';
import type { Post } from '@/lib/post/types';
import type { AccountContext } from '../../context';
import { archivePost } from '../../diary/archive';
import { fetchPost } from '../../network/posts';

/** Asks the network, which bills for it, only if the device lacks the whole post. */
async function obtain(context: AccountContext, id: string): Promise<Post> {
  const held = await context.db.read(async (reader) => {
    const snapshot = (await findEntry(reader, id))?.postSnapshot;
    return (await findPost(reader, id)) ?? (snapshot?.author.id ? snapshot : null);
  });
  if (held) return held;
  const { post, related } = await fetchPost(context, id);
  await context.db.write((tx) => cachePosts(tx, [post, ...related]));
  return post;
}

/** Keeps the post that some pasted text links to. */
export async function keepLinkedPost(context: AccountContext, pasted: string) {
  const { webUrl } = context.session.config();
  const [id, ...others] = new Set(
    pasted.split(/\s|(?=https?:)/i).flatMap((piece) => postIdIn(piece, webUrl) ?? []),
  );
  if (!id) throw new FailureError({ kind: 'notPostLink' });
  if (others.length > 0) throw new FailureError({ kind: 'severalLinks' });
  const post = await obtain(context, id);
  const archived = await archivePost(context, { post, holdMs: 0 });
  return { postId: post.firstId, added: archived !== null };
}
