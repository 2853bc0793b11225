import { permalink, postIdIn, postIntent, readableLink } from './addresses';
import { pictureUrl } from './pictures';

const X = 'https://x.com';

test('an intent carries any text unchanged', () => {
  const text = 'C++ & #rust?\n1 + 1 = 2';
  const address = postIntent(X, { text, replyToId: '12' });
  expect(Object.fromEntries(new URL(address).searchParams)).toEqual({ in_reply_to: '12', text });
  expect(address).not.toContain('+');
});

test('a permalink needs no author', () => {
  expect(permalink(X, { id: '12' })).toBe('https://x.com/i/status/12');
});

test.each([
  ['https://x.com/mira/status/12?s=20&t=abc', '12'],
  ['Look: HTTPS://Mobile.Twitter.com/mira/status/12/photo/1\n', '12'],
  ['twitter.com/i/web/status/12', '12'],
  ['https://netflix.com/mira/status/12', null],
  ['https://x.com/mira', null],
])('%j names the post %j', (text, id) => expect(postIdIn(text, X)).toBe(id));

test('a readable link drops its scheme', () => {
  expect(readableLink('https://www.kiln.test/glazes/')).toBe('kiln.test/glazes');
});

test.each([
  ['https://p.test/media/a.jpg', 'small', 'https://p.test/media/a.jpg?name=small'],
  [
    'https://p.test/tweet_video_thumb/a.jpg',
    'full',
    'https://p.test/tweet_video_thumb/a.jpg?name=large',
  ],
  [
    'https://p.test/profile_images/1/a_normal.png',
    'small',
    'https://p.test/profile_images/1/a_200x200.png',
  ],
  ['https://p.test/media/a.jpg?name=small', 'full', 'https://p.test/media/a.jpg?name=small'],
  ['file:///media/a.jpg', 'full', 'file:///media/a.jpg'],
  ['blob:https://p.test/media/a', 'small', 'blob:https://p.test/media/a'],
])('%s at %s size', (url, size, sized) => expect(pictureUrl(url, size)).toBe(sized));
