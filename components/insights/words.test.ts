import { bucketsOf } from '@/lib/insights/charts';
import { HOURS } from '@/lib/insights/peaks';
import { makePost } from '@/test/support/posts';
import { findingOf } from './words';

const finding = (chart, posts) => findingOf(chart, bucketsOf(chart, posts.map(makePost)));

test.each([
  [[9, 21, 21, 22], 'Most active 21:00–23:00'],
  [[6, 6, 6], 'Most active 06:00–07:00'],
  [[23, 23, 0, 12], 'Most active 23:00–01:00'],
  [[8, 8, 20, 21], 'Most active 08:00–09:00 and 20:00–22:00'],
  [[3, 9, 15], 'No time of day stands out'],
  [HOURS, 'No time of day stands out'],
])('posts in hours %j: %s', (hours, sentence) => {
  const posts = hours.map((hour) => ({ createdAt: new Date(2027, 0, 4, hour).getTime() }));
  expect(finding('hours', posts)).toBe(sentence);
});

test.each([
  ['hashtags', ['#clay #kiln', '#clay'], 'Uses #clay most'],
  ['hashtags', ['#kiln', '#clay'], 'Uses #clay and #kiln most'],
  ['hashtags', ['#a #b #c'], 'No hashtag stands out'],
  ['hashtags', ['Plain'], 'No hashtags in these posts'],
  ['mentions', ['Plain'], 'Nobody is mentioned in these posts'],
  ['kinds', ['Plain'], 'Originals make up 100%'],
  ['attachments', ['Plain'], 'No media or links in these posts'],
  ['attachments', ['Plain', 'Plain', 'https://example.org'], '33% carry media or a link'],
])('%s of %j: %s', (chart, texts, sentence) => {
  const posts = texts.map((text) => ({ text }));
  expect(finding(chart, posts)).toBe(sentence);
});
