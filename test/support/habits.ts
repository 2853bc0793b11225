import { DAY, HOUR } from '@/lib/time';

const HOURS = [
  7, 8, 8, 9, 12, 13, 13, 17, 18, 19, 20, 20, 21, 21, 21, 21, 22, 22, 22, 23, 0, 10, 16,
];
const TAGS = ['clay', 'clay', 'clay', 'clay', 'kiln', 'kiln', 'kiln', 'glaze', 'glaze', 'raku'];
const RARE_TAGS = [
  'WoodFiredStonewareFromTheNorthYorkshireMoorsAndBeyond',
  '陶芸',
  'فخار',
  'slip',
  'ash',
  'tea',
  'wheel',
];
const FRIENDS = [
  'odile_clay',
  'odile_clay',
  'odile_clay',
  'bea_grows',
  'bea_grows',
  'jonas_kerns',
  'haru_sanpo',
];

/** Gives an account `count` posts with a potter's habits: evenings, Sundays and #clay. */
export function addHabits(network, author, count, now = Date.now()) {
  const aSunday = Math.floor(now / DAY - 7 - new Date(now).getUTCDay()) * DAY;
  const other = network.addUser({ handle: 'clay_club', followed: false });
  return network.addPosts(count, (n) => {
    const daysAgo = n % 9 === 0 ? 7 * (n % 13) : Math.floor(n ** 1.7) % 97;
    const at = aSunday - daysAgo * DAY + HOURS[n % HOURS.length] * HOUR + n * 1000;
    const earlier = () => network.addPost({ author: other, text: `Notice ${n}`, at: at - DAY });
    if (n % 8 === 7) return { author, at, repost: earlier() };
    const words = [
      `Firing ${n}`,
      n % 3 === 0 && `#${TAGS[n % TAGS.length]}`,
      n % 5 === 0 && `#${RARE_TAGS[n % RARE_TAGS.length]}`,
      n % 4 === 1 && `@${FRIENDS[n % FRIENDS.length]}`,
      n % 5 === 2 && `https://example.org/firings/${n}`,
    ];
    const text = words.filter(Boolean).join(' ');
    return {
      author,
      at,
      text,
      photos: Number(n % 3 === 2),
      replyTo: n % 4 === 1 ? earlier() : undefined,
    };
  });
}
