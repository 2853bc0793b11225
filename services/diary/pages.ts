import { listPlaces, type Place } from '@/db/diary/list';
import { annotationsByEntry, entriesOf, membershipsOf } from '@/db/diary/read';
import { searchPlaces } from '@/db/diary/search';
import { hasBacklog, indexStep } from '@/db/diary/searchIndex';
import { excerptOf } from '@/lib/diary/notes';
import { spellQuery } from '@/lib/diary/search';
import type { DiaryView, ListedEntry } from '@/lib/diary/types';
import { entryIdOf } from '@/lib/records';
import { cameByImport } from '@/lib/transfer/imports';
import type { AccountContext } from '../context';
import { locateImages } from './localImages';

const PAGE_SIZE = 50;
const PHOTOS_LISTED = 3;

export interface DiaryPage {
  entries: ListedEntry[];
  /** Where the next page starts, if there is one. */
  next: Place | null;
  /** Keys of images that have yet to arrive. */
  awaited: string[];
  /** After a large sync or import, a search cannot see every entry for a while. */
  catchingUp: boolean;
}

/** Indexes the latest changes, so that a note is found the moment it is saved. */
async function catchUp({ db }: AccountContext): Promise<boolean> {
  // A full disk stops indexing, and must not stop searching.
  return (await db.read(hasBacklog)) && db.write(indexStep).catch(() => true);
}

export async function readPage(
  context: AccountContext,
  { filter, query }: DiaryView,
  after: Place | null = null,
): Promise<DiaryPage> {
  const phrases = spellQuery(query);
  const searching = phrases.length > 0;
  const catchingUp = searching && (await catchUp(context));

  const { found, next } = await context.db.read(async (reader) => {
    const request = { filter, after, limit: PAGE_SIZE };
    const places = await (searching
      ? searchPlaces(reader, phrases, request)
      : listPlaces(reader, request));
    const postIds = places.map((place) => place.postId);
    const rows = new Map((await entriesOf(reader, postIds)).map((row) => [row.postId, row]));
    const written = await annotationsByEntry(reader, postIds.map(entryIdOf));
    const items =
      filter.kind === 'collection'
        ? (await membershipsOf(reader, postIds)).filter((item) => item.collectionId === filter.id)
        : [];
    return {
      next: places[PAGE_SIZE - 1] ?? null,
      found: postIds
        .flatMap((postId) => rows.get(postId) ?? [])
        .map((row) => ({
          row,
          annotations: written.get(row.id) ?? [],
          photoKeys: written.get(row.id)?.flatMap((each) => each.imageSyncKey ?? []) ?? [],
          item: items.find(({ postId }) => postId === row.postId),
        })),
    };
  });

  const { awaited, snapshotOf, uriOf } = await locateImages(
    context,
    found.map(({ row }) => row),
    found.flatMap(({ photoKeys }) => photoKeys.slice(0, PHOTOS_LISTED)),
  );
  const entries = found.map(({ row, annotations, photoKeys, item }) => ({
    postId: row.postId,
    post: snapshotOf(row),
    archivedAt: row.archivedAt,
    kept: row.keptAt !== null,
    noteCount: annotations.length - photoKeys.length,
    photoCount: photoKeys.length,
    excerpt: excerptOf(
      annotations.flatMap((each) => each.body ?? []),
      query,
    ),
    photos: photoKeys.slice(0, PHOTOS_LISTED).map(uriOf),
    matchedTerms: item?.matchedTerms ?? [],
    imported: item !== undefined && cameByImport(item, row),
  }));
  return { entries, next, awaited, catchingUp };
}
