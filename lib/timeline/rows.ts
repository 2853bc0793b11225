import { compareIds } from '../post/ids';
import type { TimelineFilter } from './filter';

export const FEEDS = ['home', 'mentions'] as const;
export type Feed = (typeof FEEDS)[number];

/**
 * A row is just its key, so that thousands cost little to hold and compare: a listed post id,
 * `gap:` and the id of the post above the gap, or `@` and a handle for a group's header.
 */
export type Row = string;

export function rowKind(row: Row) {
  if (row.startsWith('@')) return 'author';
  return row.startsWith('gap:') ? 'gap' : 'post';
}

export const isPostRow = (row: Row) => rowKind(row) === 'post';

export const gapIdOf = (row: Row) => row.slice('gap:'.length);

/** `posts` are those that the filter lets through, and both lists come newest first. */
export function arrangeRows(
  posts: readonly (readonly [id: string, handle: string, ...unknown[]])[],
  gapIds: readonly string[],
  { groupBy, oldestFirst }: TimelineFilter,
): Row[] {
  const inOrder = (rows: Row[]) => (oldestFirst ? rows.reverse() : rows);
  const gaps = gapIds.map((id) => `gap:${id}`);

  if (groupBy === 'screenName') {
    const groups = new Map<string, { handle: string; ids: string[] }>();
    for (const [id, handle] of posts) {
      const group = groups.get(handle.toLowerCase()) ?? { handle, ids: [] };
      group.ids.push(id);
      groups.set(handle.toLowerCase(), group);
    }
    const sorted = [...groups].sort(([a], [b]) => (a < b ? -1 : 1));
    // A gap belongs to no one, so it leads the list rather than go unseen.
    return [...gaps, ...sorted.flatMap(([, { handle, ids }]) => [`@${handle}`, ...inOrder(ids)])];
  }

  const rows: Row[] = [];
  for (const [id] of posts) {
    while (gaps[0] && compareIds(id, gapIdOf(gaps[0])) < 0) rows.push(...gaps.splice(0, 1));
    rows.push(id);
  }
  return inOrder([...rows, ...gaps]);
}

/** Where the reader is: the post at the top of the list, and how far its top is below the list's. */
export interface Place {
  id: string;
  offset: number;
  /** When the reader got there. */
  at: number;
}

const newerOf = (a: string, b: string) => (compareIds(a, b) > 0 ? a : b);
const olderOf = (a: string, b: string) => (compareIds(a, b) < 0 ? a : b);

export const newestOf = (ids: readonly string[]) =>
  ids.length > 0 ? ids.reduce(newerOf) : undefined;
export const oldestOf = (ids: readonly string[]) =>
  ids.length > 0 ? ids.reduce(olderOf) : undefined;

/** The post's own row or, if it is hidden or gone, the nearest in time. */
export function nearestRow(rows: readonly Row[], id: string): Row | undefined {
  if (rows.includes(id)) return id;
  const ids = rows.filter(isPostRow);
  return newestOf(ids.filter((other) => compareIds(other, id) < 0)) ?? oldestOf(ids);
}

/**
 * Where a list opens: at the oldest of `unread` that it shows, or else at the reader's place.
 * Undefined means the top.
 */
export function openingOf(rows: readonly Row[], place: Place | null, unread: ReadonlySet<string>) {
  const oldestUnread =
    unread.size > 0 ? oldestOf(rows.filter((row) => unread.has(row))) : undefined;
  const row = oldestUnread ?? (place && nearestRow(rows, place.id));
  if (!row) return undefined;
  const opening = { index: rows.indexOf(row), offset: row === place?.id ? place.offset : 0 };
  return opening.index === 0 && opening.offset >= 0 ? undefined : opening;
}
