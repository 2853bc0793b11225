import * as z from 'zod/mini';
import { failureOf, FailureError } from '@/lib/failure';
import { wireId } from '@/lib/post/wire';
import type { AccountContext } from '../context';
import { receiptOf } from './receipt';
import { request, type CallOptions } from './request';

export interface NewPost {
  text: string;
  replyToId?: string | null;
  mediaIds?: readonly string[];
  placeId?: string | null;
}

/** Close enough for an estimate of the price: the network also links a bare `example.com`. */
const LINK = /https?:\/\/|(?:^|\s)(?:[a-z\d-]+\.)+[a-z]{2,}/i;

/** Throws `replyRefused`, `placeRefused` or `duplicate` when that is the reason. */
export async function publishPost(
  context: AccountContext,
  { text, replyToId, mediaIds, placeId }: NewPost,
  options?: CallOptions,
): Promise<{ id: string }> {
  const json = {
    text,
    ...(replyToId && { reply: { in_reply_to_tweet_id: replyToId } }),
    ...(mediaIds?.length && { media: { media_ids: mediaIds } }),
    ...(placeId && { geo: { place_id: placeId } }),
  };
  const action = LINK.test(text) ? 'postWithLink' : replyToId ? 'reply' : 'post';
  try {
    const reply = await request(
      context,
      { endpoint: 'createPost', method: 'POST', path: '/2/tweets', json, action },
      options,
    );
    return receiptOf(z.object({ id: wireId }), reply);
  } catch (error) {
    const failure = failureOf(error);
    if (placeId && failure.kind === 'refused' && /\b(?:geo|place|location)/i.test(failure.detail))
      throw new FailureError({ kind: 'placeRefused' });
    throw error;
  }
}

/** A post that is already gone counts as deleted. */
export async function withdrawPost(context: AccountContext, id: string): Promise<void> {
  try {
    const reply = await request(context, {
      endpoint: 'deletePost',
      method: 'DELETE',
      path: `/2/tweets/${encodeURIComponent(id)}`,
      subject: 'post',
      action: 'undo',
    });
    receiptOf(z.object({ deleted: z.boolean() }), reply);
  } catch (error) {
    if (failureOf(error).kind !== 'postDeleted') throw error;
  }
}
