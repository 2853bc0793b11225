import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { addNote } from '../support/browser/diary';
import { press } from '../support/browser/feed';
import { card, expect, goOffline, shown, signIn, test } from '../support/browser/screens';

/** The routes are read as text, since importing them would load React Native. */
const ROUTES = globSync('app/*/routes.ts').flatMap((file) =>
  [...readFileSync(file, 'utf8').matchAll(/path: '(.+?)'/g)].map(
    ([, path]) => new RegExp(`^/${path.replace(/:\w+/g, '[^/]+')}(\\?|$)`),
  ),
);

test('every screen, from what the device holds', async ({ page, network, shoot }) => {
  const post = network.addPost({
    author: 'odile_clay',
    text: 'The ash glaze ran, and I have decided that I meant it to. #tenmoku',
  });
  network.addPost({ author: 'bea_grows', text: 'All the best ones do.', replyTo: post });
  const message = network.addMessage({ from: 'odile_clay', text: 'I put that bowl aside.' });

  await signIn(page);
  await shown(card(page));
  await page.goto('/collections/edit?term=tenmoku');
  await press(page, 'Save');
  await shown(page.getByText('Matched tenmoku'));
  const collection = new URL(page.url()).pathname;
  await page.goto(`/diary/${post.id}`);
  await addNote(page, 'Ask what wood she burns.');
  await page.goto('/compose');
  await page.getByRole('textbox', { name: 'Post text' }).fill('Half a thought about glazes');
  await press(page, 'Close');
  await shown(page.getByText('Saved to Drafts'));

  const fetched = {
    post: [`/post/${post.id}`, 'All the best ones do.'],
    search: ['/search?query=tenmoku', 'Collect this'],
    messages: ['/messages', 'that bowl'],
    conversation: [`/messages/${message.conversationId}`, 'that bowl'],
    insights: ['/insights', 'Posts counted'],
    profile: ['/profile/odile_clay', 'The ash glaze ran'],
  };
  const stored = {
    'posts-behind': ['/insights/wren/kinds/original', 'of the last'],
    'new-message': ['/messages/new?handle=far_away', "You're offline"],
    compose: [`/compose?replyTo=${post.id}`, 'Replying to'],
    drafts: ['/drafts', 'Half a thought'],
    diary: ['/diary', 'The ash glaze ran'],
    entry: [`/diary/${post.id}`, 'what wood'],
    collections: ['/collections', '1 post'],
    collection: [collection, 'Matched tenmoku'],
    editor: ['/collections/edit?term=coffee', 'Match mode'],
    settings: ['/settings', 'Sync now'],
    appearance: ['/settings/appearance', 'Preview'],
    background: ['/settings/background', 'Last run'],
    'read-later': ['/settings/read-later', 'No accounts yet'],
    transfer: ['/settings/transfer', 'Needs a connection'],
    usage: ['/settings/usage', 'Estimated today'],
  };
  const screens = Object.entries({ ...fetched, ...stored });
  // The timeline is pictured offline with its own area.
  const paths = ['/timeline', ...screens.map(([, [path]]) => path)];
  expect(ROUTES).toHaveLength(paths.length);
  expect(ROUTES.filter((route) => !paths.some((path) => route.test(path)))).toEqual([]);

  async function open([path, text]) {
    await page.goto(path);
    await shown(page.getByText(text));
  }

  for (const screen of Object.values(fetched)) await open(screen);
  await goOffline(page);
  for (const [name, screen] of screens) {
    await open(screen);
    await shown(page.getByText('Offline', { exact: true }));
    await shoot(name);
  }
});
