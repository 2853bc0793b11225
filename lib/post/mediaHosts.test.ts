import { isNetworkMedia } from './mediaHosts';

test.each([
  ['https://pbs.twimg.com/media/a.jpg', true],
  ['https://abs.twimg.com/sticky/default_profile_images/default_profile_normal.png', true],
  ['https://video.twimg.com/ext_tw_video/1/pu/vid/a.mp4', true],
  ['http://pbs.twimg.com/media/a.jpg', false],
  ['https://other.example/media/a.jpg', false],
  ['https://pbs.twimg.com.other.example/a.jpg', false],
  ['https://pbs.twimg.com@other.example/a.jpg', false],
  ['https://pbs.twimg.com\\@other.example/a.jpg', false],
  ['https://other.example#.twimg.com/a.jpg', false],
  ['https://other.example/https://pbs.twimg.com/a.jpg', false],
])('%s is X’s: %s', (url, expected) =>
  expect(isNetworkMedia(url, 'https://pbs.twimg.com')).toBe(expected),
);

test('a server with another picture origin allows that one alone', () => {
  const urls = ['https://pics.example/a', 'https://pics.example:8/a', 'https://pbs.twimg.com/a'];
  expect(urls.filter((url) => isNetworkMedia(url, 'https://pics.example'))).toEqual([urls[0]]);
});
