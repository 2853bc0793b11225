import { draftsOf } from '@/db/diary/drafts';
import { annotationsOf, findEntry } from '@/db/diary/read';
import type { OpenedEntry } from '@/lib/diary/types';
import { entryIdOf } from '@/lib/records';
import type { AccountContext } from '../context';
import { locateImages } from './localImages';

/** An entry with all that is written in it. A deleted one opens only to rescue an unsaved note. */
export async function openEntry(
  context: AccountContext,
  postId: string,
): Promise<{ entry: OpenedEntry | null; awaited: string[] }> {
  const entryId = entryIdOf(postId);
  const { row, annotations, drafts } = await context.db.read(async (reader) => ({
    row: await findEntry(reader, postId),
    annotations: await annotationsOf(reader, [entryId]),
    drafts: await draftsOf(reader, entryId),
  }));
  if (!row || (row.deleted && drafts.length === 0)) return { entry: null, awaited: [] };

  const photoKeys = annotations.flatMap((annotation) => annotation.imageSyncKey ?? []);
  const { awaited, snapshotOf, uriOf } = await locateImages(context, [row], photoKeys);
  const entry = {
    postId,
    post: snapshotOf(row),
    archivedAt: row.archivedAt,
    kept: row.keptAt !== null,
    deleted: row.deleted,
    annotations: annotations.map(({ id, kind, createdAt, body, imageSyncKey }) => ({
      id,
      kind,
      createdAt,
      body: body ?? '',
      uri: imageSyncKey && uriOf(imageSyncKey),
    })),
    drafts: drafts.map(({ annotationId, body }) => ({ postId, annotationId, body })),
  };
  return { entry, awaited };
}
