import validDomainName from 'twitter-text/dist/regexp/validDomainName';
import validSubdomain from 'twitter-text/dist/regexp/validSubdomain';
import { charactersLeft } from './counter';

test.each([
  ['141 wide characters', 'あ'.repeat(141), -2],
  ['a family emoji', '👨‍👩‍👧', 278],
  ['a long link', `${'a'.repeat(256)} ${'https://example.com/'.padEnd(100, 'p')}`, 0],
])('Case (Compose): the counter weighs %s', (_name, text, left) => {
  expect(charactersLeft(text)).toBe(left);
});

test.each(['❤️‍🔥', '🧑‍💻'])('the newer emoji %s counts 2', (emoji) => {
  expect(charactersLeft(emoji)).toBe(278);
});

test('the domain patterns are patched, since the originals freeze Hermes', () => {
  for (const { source } of [validDomainName, validSubdomain]) {
    expect(source).toContain('*|)');
    expect(source).not.toContain('*)?');
  }
});
