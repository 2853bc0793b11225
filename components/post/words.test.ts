import { filled, WORDS } from './words';

test.each(['Ada', '<b>R&D</b>', '{{name}} $& $t(post.reply)'])('the name %s stays text', (name) => {
  expect(filled(WORDS.reposted, { name })).toBe(`${name} reposted`);
});
