import { importIdOf } from '@/lib/transfer/imports';
import { i18n } from '@/locales/i18n';
import type { AccountContext } from '../../context';
import type { PostPage } from '../../network/pages';
import { fetchBookmarks } from '../../network/posts';
import { runJob } from '../job';
import { addPosts } from './addPosts';

/** Imports the newest `most` bookmarks, or all. Each page is kept as soon as it is paid for. */
export const importBookmarks = (context: AccountContext, most: number | null) =>
  runJob(context, 'bookmarks', async (job) => {
    const destination = {
      id: importIdOf('bookmarks', context.user.id),
      name: i18n.t('transfer.collections.bookmarks'),
      copyAvatars: true,
    };
    const startedAt = context.now();
    let fetched = 0;
    let page: PostPage | undefined;
    do {
      await job.advance('adding', most && page ? fetched / most : null);
      const limit = (most ?? Infinity) - fetched;
      page = await fetchBookmarks(context, {
        limit,
        pageToken: page?.nextToken,
        signal: job.signal,
      });
      // The network does not say when a post was bookmarked, only in which order.
      const arrivals = page.posts.map((post) => ({ post, at: startedAt - fetched++ }));
      const { tally } = await context.db.write((tx) =>
        addPosts(tx, context, destination, arrivals),
      );
      job.count(tally);
    } while (page.nextToken && fetched < (most ?? Infinity));
  });
