import * as z from 'zod/mini';
import { readAuthor } from './includes';
import { isWebAddress, readText } from './text';
import type { Profile } from './types';
import { maybe, readEach, wireEntities, wireUser, type WireReply } from './wire';

const text = maybe(z.string());
const count = maybe(z.number());
const flag = maybe(z.boolean());

const wireProfile = z.extend(wireUser, {
  description: text,
  location: text,
  url: text,
  created_at: text,
  profile_banner_url: text,
  protected: flag,
  verified: flag,
  receives_your_dm: flag,
  entities: maybe(z.object({ url: maybe(wireEntities), description: maybe(wireEntities) })),
  public_metrics: maybe(
    z.object({
      followers_count: count,
      following_count: count,
      tweet_count: count,
      post_count: count,
    }),
  ),
});

export function parseProfile(reply: WireReply, fetchedAt: number): Profile | null {
  const [user] = readEach(wireProfile, reply.data);
  if (!user) return null;
  const bio = readText(user.description ?? '', user.entities?.description);
  const counts = user.public_metrics;
  return {
    ...readAuthor(user),
    bio: bio.text,
    bioEntities: bio.entities,
    bannerUrl: [user.profile_banner_url].find(isWebAddress) ?? null,
    location: user.location || null,
    website: [user.entities?.url?.urls[0]?.expanded_url, user.url].find(isWebAddress) ?? null,
    joinedAt: Date.parse(user.created_at ?? '') || null,
    followerCount: counts?.followers_count ?? 0,
    followingCount: counts?.following_count ?? 0,
    postCount: counts?.tweet_count ?? counts?.post_count ?? 0,
    isProtected: user.protected ?? false,
    verified: user.verified ?? false,
    acceptsMessages: user.receives_your_dm ?? null,
    fetchedAt,
  };
}
