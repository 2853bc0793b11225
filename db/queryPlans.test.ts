import { globSync } from 'tinyglobby';
import { NO_FILTER } from '@/lib/timeline/filter';
import { openTestAccount } from '@/test/support/account';
import { scansIn } from '@/test/support/queryPlans';
import { releasedDatabase } from '@/test/support/releases';
import { liveRowsOf } from '@/test/support/sync';
import { listConversations } from './messages/read';
import { listDrafts } from './outbox/read';
import { profileRow } from './profiles/read';
import { runningCollections } from './collections/runs';
import { batchInFlight } from './sync/state';

/** Going through a whole table is these functions' job. No screen waits on one to draw. */
const SWEEPS = [
  // After the server was restored, or a device was away for a month.
  ...['markLost', 'beginFullPull'],
  // An export.
  'countToExport',
];

/** Every function that `db/` exports and that takes a reader or a transaction. */
const QUERIES = globSync('**/*.ts', { cwd: __dirname, ignore: '**/*.test.ts' }).flatMap((file) =>
  Object.entries(require(`./${file}`))
    .filter(([, run]) => typeof run === 'function' && /^[^(=]*\(?\s*\b(reader|tx)\b/.test(run))
    .map(([name, run]) => ({ file, name, run })),
);

/** Pairs of functions' names and the arguments that follow their first. */
async function sampleCalls(account) {
  const { db, user } = account;
  const kinds = ['entry', 'annotation', 'collection', 'item'];
  const tables = await Promise.all(kinds.map((kind) => liveRowsOf(account, kind)));
  const [entries, notes, collections, items] = tables;
  const ids = tables.flat().flatMap((row) => [row.id, row.postId ?? row.imageSyncKey ?? '']);
  const post = entries[0].postSnapshot;
  const [smart] = await db.read(runningCollections);
  const [draft] = await db.read(listDrafts);
  const [{ lastMessage: message }] = await db.read((reader) => listConversations(reader, 1));
  const { coverage } = await db.read((reader) => profileRow(reader, 'ada'));
  const versions = tables.map(([row], at) => ({ ...row, kind: kinds[at] }));
  await db.write((tx) => batchInFlight.write(tx, { id: 'batch', versions }));

  const filters = [
    ...['all', 'kept', 'notes'].map((kind) => ({ kind })),
    { kind: 'collection', id: smart.id },
    { kind: 'anniversary', day: post.createdAt },
  ];
  const pages = filters.flatMap((filter) =>
    [null, { rank: 1, postId: '1' }].map((after) => ({ filter, after, limit: 1 })),
  );
  const listing = { kind: 'replies', subject: post.id };
  const picture = { key: 'a', sourceUrl: null, size: 'full', uploaded: false, failures: 0 };

  return [
    [
      `findItems snapshotsOf removeCollections removeItems relistAnnotated dropDrafts markCopied
       forgetImages markStored storedAmong entriesOf annotationsOf membershipsOf annotationsByEntry
       removeEntries removeAnnotations readMarks listedPosts markUploaded uploadAgain markVanished
       confirm findAnnotations findCollections lackingAmong`,
      ids,
    ],
    [
      `collectionIdsOf draftsOf findEntry findAnnotation readDiscussion knownPost findPost findDraft
       deleteDraft forgetPost readOwnPlace readOtherDevicePlace recentSubjects`,
      post.id,
    ],
    ['takeOffers describeCollection findCollection runningCollections countToExport', smart.id],
    ['profileRow profilePosts readProfile pruneProfiles heldPosts findEntryIds', 'ada'],
    ['feedGaps unreadIds pruneFeed timeline/write.ts:markRead', 'home'],
    ['releasePosts timeline/write.ts:markRead', 'home', ids],
    ['hastenCopies unusedImages listConversations markLost chargesSince', 1],
    ['picturesToCopy imagesToDownload arrivalsAfter', 1, 1],
    ['imagesToUpload postponeDownloads prefixesToLookUp', ids, 1],
    ['someItemsOf queueDraft', smart.id, 1],
    ['countAnniversaries', post.createdAt],
    ...pages.map((page) => ['listPlaces', page]),
    ...pages.map((page) => ['searchPlaces', [' raku'], page]),
    ...kinds.map((kind) => ['readVersions', kind, ids]),
    ['putEntries', entries],
    ['moveDiaryCount', entries, []],
    ['putAnnotations', notes],
    ['putCollections', collections],
    ['putItems', items],
    ['putRuns', [smart.run]],
    ['restartRun', smart, 1],
    ['updateRun updateDraft', 'a', { failure: null }],
    ['keepingCounts', ids, async () => {}],
    ['takeOutOfCollections deleteEntries', account, ids],
    ['endFullPull repair', account, 1],
    ['writeOwnPlace', account, { id: '1', at: 1 }],
    ['readUnsent', { now: 1, skip: [], limit: 9 }],
    ['heldEntries', 1],
    ['acknowledge', { batch: 'batch', firstSeq: 1, refused: [], missingImages: ids }],
    ['trackImages', ids, [picture]],
    ['postponeCopy', picture, 1],
    ...['', 'a'].map((body) => ['writeDraft', { entryId: 'a', annotationId: '', body }]),
    ...[null, 'deleted'].map((reason) => ['setAbsence', post.id, reason]),
    ['readListing dropListing', listing],
    ['extendListing', listing, { posts: [post], fetchedAt: 1, cursor: null }],
    ['cachePosts', [post], 'holder'],
    ['addOffers addToFeed', 'home', [{ ...post, id: `9${post.id.slice(1)}` }]],
    ['readFeed', { feed: 'home', filter: { ...NO_FILTER, mutedWords: ['raku'] } }],
    ['openGap', 'home', { sinceId: '1', untilId: '2' }],
    ['closeGap', 'home', '2'],
    ['readHistory', { id: message.conversationId, userId: user.id, limit: 1 }],
    ['unclaimedMessages putSentMessage', message],
    ['putCorrespondents', [post.author]],
    ['putMessages', user.id, [message], []],
    ['messages/write.ts:markRead', user.id, message.conversationId, 1],
    ['findUnfinished', { replyToId: '1' }],
    ['findUnfinished', { conversationId: '1' }],
    ['putDraft', draft, 1],
    ['countSample', 'ada', coverage],
    ['putProfile', { handle: 'ada', openedAt: 1, coverage: null }],
    ['addProfilePosts', 'ada', [post], coverage],
    ['changeReactions', post.id, (same) => same],
    ['entriesToExport', { limit: 1 }],
    ['entriesToExport', { collectionId: smart.id, after: entries[0], limit: 1 }],
    ['addBill', { day: 1, automatic: false, objects: [['post', '1']] }],
  ].map(([names, ...args]) => ({ names: names.split(/\s+/), args }));
}

/** These only build a part of another's statement, or take any table. */
const PARTS = ['passes', 'insertMany', 'putMany', 'deleteIfAny'];

test('the search for queries finds them', () => {
  expect(QUERIES.length).toBeGreaterThan(120);
});

// A new query that fails here for want of arguments needs a line in `sampleCalls`.
test.each(QUERIES.filter(({ name }) => !PARTS.includes(name)))(
  '$name in $file scans no table that grows, unless it is a sweep',
  async ({ file, name, run }) => {
    const connection = await releasedDatabase('1.0.0', 'device');
    const account = await openTestAccount({ connection });
    await connection.exec(
      ['entries', 'annotations', 'collections', 'collection_items', 'device_places']
        .map((table) => `update ${table} set unsent = 1`)
        .join(';'),
    );
    const given = (await sampleCalls(account)).filter(({ names }) =>
      names.some((each) => each === name || each === `${file}:${name}`),
    );

    const query = jest.spyOn(connection, 'query');
    for (const { args } of run.length > 1 ? given : [{ args: [] }])
      await account.db.write((tx) => run(tx, ...args));
    const statements = query.mock.calls.map(([sql]) => sql);
    expect(statements).not.toEqual([]);
    if (SWEEPS.includes(name)) expect(scansIn(connection, statements)).not.toEqual([]);
    else expect(scansIn(connection, statements)).toEqual([]);
  },
);
