import { DAY, MINUTE } from '@/lib/time';
import { createRandom, type Random } from '../random';
import { addUser, getLogins } from '../world/logins';
import { addPlace, addPost, deletePost, editPost, type NewPost } from '../world/posts';
import type { World } from '../world/types';
import { createUser, getUser } from '../world/users';
import { addConversations } from './conversations';
import { FRONT_PAGE, PLACES, type Story } from './frontPage';
import { addHistory } from './history';
import { FOLLOWED } from './people';
import { MAIN_LOGIN, OTHER_LOGINS } from './people/logins';
import { STRANGERS } from './people/strangers';
import { publish } from './publish';
import { contentOf, photoOf } from './voice';

const OLDER_BOOKMARKS = 20;

function addPeople(world: World, random: Random) {
  for (const { profile } of [MAIN_LOGIN, ...OTHER_LOGINS]) {
    Object.assign(getUser(world, profile.handle), profile);
  }
  const circle = FOLLOWED.map(({ profile }) => addUser(world, profile));
  for (const profile of STRANGERS) createUser(world, profile);
  for (const user of world.users.values()) {
    user.joinedAt = world.now() - random.int(400, 5000) * DAY;
    for (const member of circle) {
      if (member !== user && random.chance(0.8)) member.following.add(user.id);
    }
  }
  getLogins(world).fivePosts.joinedAt = world.now() - 7 * DAY;
}

function tell(world: World, random: Random, story: Story, relation: NewPost = {}) {
  const { by: author, line, lang, sensitive } = story;
  const at = world.now() - story.ago * MINUTE;
  const place = story.place && addPlace(world, PLACES[story.place]);
  const video = story.video && photoOf('sea');
  const post = publish(world, random, line, {
    ...relation,
    author,
    at,
    lang,
    sensitive,
    place,
    video,
  });

  for (const reply of story.replies ?? []) {
    const addressee = reply.by === author ? '' : `@${author} `;
    tell(world, random, reply, { replyTo: post, text: addressee + contentOf(reply.line).text });
  }
  for (const quote of story.quotes ?? []) tell(world, random, quote, { quote: post });
  for (const { by, ago } of story.reposts ?? []) {
    addPost(world, { author: by, at: world.now() - ago * MINUTE, repost: post });
  }
  if (story.bookmarked) getLogins(world).full.bookmarks.add(post.id);
  if (story.edit) editPost(world, post, story.edit, at + 4 * MINUTE);
  if (story.deleted) deletePost(world, post);
}

export function fillSampleWorld(world: World, seed: number) {
  const random = createRandom(seed);
  addPeople(world, random);
  for (const story of FRONT_PAGE) tell(world, random, story);
  const told = world.posts.size;
  addHistory(world, random);
  addConversations(world);

  const reader = getLogins(world).full;
  const older = [...world.posts.values()]
    .slice(told)
    .filter(
      (post) => reader.following.has(post.authorId) && post.createdAt > world.now() - 7 * DAY,
    );
  const chosen = random.shuffle(older).slice(0, OLDER_BOOKMARKS);
  reader.bookmarks = new Set([...chosen.map((post) => post.id), ...reader.bookmarks]);
  world.arrivals = { count: 0, lastAt: world.now() };
}
