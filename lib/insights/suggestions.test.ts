import { makeAuthor } from '@/test/support/posts';
import { suggestAccounts } from './suggestions';

const [wren, tomas] = [makeAuthor('wren', 'Wren Halloway'), makeAuthor('Tomas_R', 'Tomás Rey')];
const known = { you: [wren], recent: [tomas, wren], cached: [tomas, makeAuthor('ada', 'Ada')] };
const suggest = (typed) => suggestAccounts(typed, known);
const listed = (typed) =>
  suggest(typed).groups.flatMap(({ name, accounts }) =>
    accounts.map((each) => `${name} ${each.handle}`),
  );

test('an account is listed once', () => {
  expect(listed('')).toEqual(['you wren', 'recent Tomas_R', 'cached ada']);
  expect(listed('@')).toEqual(listed(''));
});

test.each(['tomas_r', ' @TOMAS_R ', '＠tomas_r', 'https://x.com/tomas_r?s=21', 'tomas rey'])(
  '%j finds a known account, with nothing to look up',
  (typed) => {
    expect(listed(typed)).toEqual(['recent Tomas_R']);
    expect(suggest(typed).unlisted).toBeNull();
    expect(suggest(typed).best.toLowerCase()).toBe('tomas_r');
  },
);

test('any other handle can be looked up, and what cannot be a handle chooses nobody', () => {
  expect(suggest('twitter.com/tomas')).toMatchObject({ unlisted: 'tomas', best: 'tomas' });
  expect(suggest('who is this?')).toEqual({ groups: [], unlisted: null, best: undefined });
});
