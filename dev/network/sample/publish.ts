import { HOUR } from '@/lib/time';
import type { Random } from '../random';
import { addPost, type NewPost } from '../world/posts';
import type { World } from '../world/types';
import { getUser } from '../world/users';
import { contentOf, fill, type Line } from './voice';

type Details = NewPost & { author: string; at: number };

/** Posts a line, with the likes that its author's following and its age would bring. */
export function publish(world: World, random: Random, line: Line, details: Details) {
  const { text, photos } = contentOf(line);
  const ripeness = Math.min(1, 0.25 + (world.now() - details.at) / (6 * HOUR));
  const appeal = (0.01 + random.next() ** 2 * 0.05) * (details.replyTo ? 0.15 : 1);
  const likes = Math.round(getUser(world, details.author).followers * appeal * ripeness);
  const counts = { likes, reposts: Math.floor(likes / random.int(5, 14)) };
  return addPost(world, { text: fill(text, random), photos, counts, ...details });
}
