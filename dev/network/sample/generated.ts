import { DAY, MINUTE } from '@/lib/time';
import { createRandom, type Random } from '../random';
import { addUser, LOGINS } from '../world/logins';
import { addMessage } from '../world/messages';
import { addPost } from '../world/posts';
import type { World } from '../world/types';
import { findByHandle } from '../world/users';

const AUTHORS = 40;
const FIRST_NAMES = 'Ana Ben Cleo Dev Elif Femi Gus Hana Ivo Jun'.split(' ');
const LAST_NAMES = 'Marsh Novak Osei Park Quist Rao Silva'.split(' ');
const TAGS = 'rust coffee paris books design running music science'.split(' ');
const WORDS = `the a of and to in with for on after before morning evening river garden window
  letter train market bread paper light winter harbour kitchen library bridge compiler release
  notebook weather walk idea question answer small quiet early slow bright careful found made read
  wrote fixed opened finished remembered today again almost finally together outside`.split(/\s+/);

function sentence(random: Random, length: number) {
  let text = '';
  while (text.length < length) text += `${random.pick(WORDS)} `;
  return text.charAt(0).toUpperCase() + text.slice(1, length).replace(/ $/, 's');
}

function person(world: World, index: number) {
  const handle = `person_${index + 1}`;
  const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
  return findByHandle(world, handle) ?? addUser(world, { handle, name });
}

/**
 * Adds plain posts of 20 to 255 characters by 40 people, oldest first, over the `span` that ends
 * now. 40% have a hashtag, and every fourth has one picture.
 */
export function generatePosts(
  world: World,
  count: number,
  { seed = 1, span = Math.min(count * MINUTE, 6 * DAY) } = {},
) {
  const random = createRandom(seed);
  const authors = Array.from({ length: AUTHORS }, (_, index) => person(world, index));
  const start = world.now() - span;
  return Array.from({ length: count }, (_, index) => {
    const tag = random.chance(0.4) ? ` #${random.pick(TAGS)}` : '';
    return addPost(world, {
      author: random.pick(authors),
      text: sentence(random, random.int(20, 255) - tag.length) + tag,
      at: start + (span * (index + 1)) / count,
      photos: index % 4 === 3 ? 1 : 0,
      counts: { likes: random.int(0, 400), reposts: random.int(0, 40) },
    });
  });
}

/** Gives the full-access login one-to-one conversations, and returns all their messages. */
export function generateConversations(
  world: World,
  count: number,
  { seed = 1, messages = 5 } = {},
) {
  const random = createRandom(seed);
  const me = LOGINS.full.handle;
  return Array.from({ length: count }, (_, index) => person(world, index)).flatMap((other) => {
    const end = world.now() - random.int(0, 20 * DAY);
    return Array.from({ length: messages }, (_, index) =>
      addMessage(world, {
        ...(random.chance(0.6) ? { from: other, to: me } : { from: me, to: other }),
        text: sentence(random, random.int(10, 140)),
        at: end - (messages - index) * MINUTE,
      }),
    );
  });
}
