import { makePhoto, makePost } from '@/test/support/posts';
import { isCopyOf } from './match';

const matches = (text, sent, photoKeys = []) =>
  isCopyOf({ text, photoKeys, afterId: '0' }, makePost(sent));

test('a link to a post matches the quote that it became, and no other', () => {
  const typed = 'So true https://x.com/ada/status/55?s=20';
  expect(matches(typed, { text: 'So true', quotedId: '55' })).toBe(true);
  expect(matches(typed, { text: 'So true', quotedId: '66' })).toBe(false);
});

test('opening mentions are set aside only in a reply', () => {
  expect(matches('Yes @cleo', { text: '@ada @ben Yes @cleo', inReplyToId: '1' })).toBe(true);
  expect(matches('Yes @cleo', { text: '@ada Yes @dev', inReplyToId: '1' })).toBe(false);
  expect(matches('@ben hello', { text: '@ada hello' })).toBe(false);
});

test('a post with photos is not found in one without them', () => {
  expect(matches('Look', { text: 'Look' }, ['a'])).toBe(false);
  expect(matches('Look', { text: 'Look', media: [makePhoto('a')] }, ['a'])).toBe(true);
});
