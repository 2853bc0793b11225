import fc from 'fast-check';
import { makeAuthor, makePhoto, makePost } from '@/test/support/posts';
import { inTimeZone } from '@/test/support/timeZone';
import { bucketsOf } from './charts';
import { rhythmOf } from './rhythm';
import { percentages, sum } from './shares';

const at = (...times) => times.map((time) => makePost({ createdAt: Date.parse(time) }));
const saying = (...texts) => texts.map((text) => makePost({ text }));
const counts = (chart, sample, zone = 'UTC') =>
  inTimeZone(zone, () => bucketsOf(chart, sample))
    .filter((bucket) => bucket.posts.length > 0)
    .map((bucket) => `${bucket.spelling ?? bucket.key} ${bucket.posts.length}`);

test('Case (Charts): the same local hour on both sides of a clock change', () => {
  const sample = at('2026-10-24T07:30Z', '2026-10-26T08:30Z');
  expect(counts('hours', sample, 'Europe/Berlin')).toEqual(['9 2']);
});

test.each([
  ['2027-01-04T07:30Z', 'America/Los_Angeles', 'sun', 23],
  ['2027-01-03T18:45Z', 'Asia/Kolkata', 'mon', 0],
])('Case (Charts): %s in %s is %s, hour %i', (time, zone, weekday, hour) => {
  expect(counts('weekdays', at(time), zone)).toEqual([`${weekday} 1`]);
  expect(counts('hours', at(time), zone)).toEqual([`${hour} 1`]);
  expect(counts('week', at(time), zone)).toEqual([`${weekday}-${hour} 1`]);
});

test('Case (Charts): a tag counts once a post, whatever its case', () => {
  const sample = saying('#Kiln #kiln #KILN', '#clay', '#clay', ...Array(7).fill('Plain'));
  expect(counts('hashtags', sample)).toEqual(['clay 2', 'kiln 1']);
});

test('a name keeps its spelling only while every use agrees', () => {
  const sample = saying('#WoodFired #Été @Ada @ada', '#WoodFired #ete @ADA @Ben', '#constructor');
  expect(counts('hashtags', sample)).toEqual(['été 2', 'WoodFired 2', 'constructor 1']);
  expect(counts('mentions', sample)).toEqual(['ada 2', 'Ben 1']);
});

test('a quote is an original, and a repost counts at the time it was reposted', () => {
  const createdAt = Date.parse('2027-01-04T09:00Z');
  const repost = { id: '9', by: makeAuthor(), createdAt: Date.parse('2027-01-05T20:00Z') };
  const sample = [{ quotedId: '1' }, { inReplyToId: '1' }, { inReplyToId: '1', repost }].map(
    (fields) => makePost({ createdAt, ...fields }),
  );
  expect(counts('kinds', sample)).toEqual(['original 1', 'reply 1', 'repost 1']);
  expect(counts('week', sample)).toEqual(['mon-9 2', 'tue-20 1']);
});

test('media and links are told apart', () => {
  const [text, media] = ['https://example.org', [makePhoto('a.jpg')]];
  const sample = [{ media }, { media }, { text }, { text, media }, {}].map(makePost);
  expect(counts('attachments', sample)).toEqual(['media 2', 'links 1', 'both 1', 'neither 1']);
});

test('every chart of parts sums to the sample, and its shares to 100', () => {
  const time = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2028, 0) });
  const post = fc.record({
    createdAt: time,
    text: fc.constantFrom('Plain', 'https://example.org'),
    media: fc.constantFrom([], [makePhoto('a.jpg')]),
    inReplyToId: fc.constantFrom(null, '1'),
    repost: fc.option(fc.record({ createdAt: time })),
  });
  const samples = fc.array(post.map(makePost), { minLength: 1, maxLength: 200, size: 'max' });
  const zones = fc.constantFrom('UTC', 'Europe/Berlin', 'Asia/Kathmandu', 'Australia/Lord_Howe');
  fc.assert(
    fc.property(samples, zones, (sample, zone) => {
      for (const chart of ['hours', 'weekdays', 'kinds', 'attachments', 'week']) {
        const buckets = inTimeZone(zone, () => bucketsOf(chart, sample));
        expect(sum(buckets.map((bucket) => bucket.posts.length))).toBe(sample.length);
        expect(sum(buckets.map((bucket) => bucket.percent))).toBe(100);
        expect(
          buckets.filter(({ percent, share }) => Math.abs(percent - share * 100) >= 1),
        ).toEqual([]);
      }
    }),
    { seed: 7, numRuns: 60 },
  );
});

test('one post in 200 is not rounded away', () => {
  expect(percentages([199, 1, 0])).toEqual([99, 1, 0]);
});

test('days in a row are local days, even a 25-hour one', () => {
  const sample = at(
    '2026-10-30T12:00Z',
    '2026-10-25T23:30Z',
    '2026-10-25T22:30Z',
    '2026-10-24T22:30Z',
    '2026-10-24T21:30Z',
  );
  expect(inTimeZone('Europe/Berlin', () => rhythmOf(sample))).toMatchObject({
    spanDays: 7,
    activeDays: 4,
    longestStreak: 3,
    postsPerDay: 5 / 7,
  });
});
