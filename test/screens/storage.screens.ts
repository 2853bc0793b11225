import { shown, signIn, test } from '../support/browser/screens';
import { breakStorage, follow } from '../support/browser/storage';

test.use({ networkOptions: { world: 'empty' } });

/** The screens that have nothing to show until the device's database answers. */
const STORED = {
  diary: '/diary',
  entry: '/diary/20',
  collections: '/collections',
  collection: '/collections/20',
  conversation: '/messages/20-21',
  drafts: '/drafts',
  'posts-behind': '/insights/sam/kinds/reply',
  usage: '/settings/usage',
  background: '/settings/background',
  compose: '/compose?draft=20',
};

for (const state of ['loading', 'failed'] as const) {
  test(state, async ({ page, shoot }) => {
    await signIn(page);
    await shown(page.getByText('No posts yet'));
    await breakStorage(page, state);
    for (const [name, path] of Object.entries(STORED)) {
      await follow(page, path);
      await shown(
        state === 'loading'
          ? page.getByRole('progressbar')
          : page.getByRole('button', { name: 'Retry' }),
      );
      await shoot(`${name}-${state}`);
    }
  });
}
