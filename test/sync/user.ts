import { entryIdOf } from '@/lib/records';
import { isNewer } from '@/protocol/sync';
import { gather } from '@/services/collections/gather';
import { addByHand, removePost } from '@/services/collections/membership';
import { saveCollection, setPaused } from '@/services/collections/save';
import { deleteAnnotation, savePhoto } from '@/services/diary/annotations';
import { archivePost, deleteEntry, undoArchive } from '@/services/diary/archive';
import { makePost } from '../support/posts';
import { liveRowsOf, rowsOf, smartSettings, write } from '../support/sync';

/** A note is known by its text, a photo by its key. Both are unique. */
export const contentOf = (annotation) => annotation.body ?? annotation.imageSyncKey;

/**
 * Someone who uses the app's real use cases at random, on few enough posts that devices collide,
 * and who remembers what they meant.
 */
export function createUser(world, random, trySync) {
  const posts = [];
  /** By content: its entry, whether the user deleted it, and when if by itself. */
  const notes = new Map();
  /** By entry id: the user's act with the latest stamp. */
  const lastActs = new Map();
  let serial = 0;

  function somePost() {
    if (posts.length < 3 || random.chance(0.06)) {
      const id = String(posts.length + 1);
      posts.push(makePost({ id, text: `Post ${id} #kiln`, createdAt: world.now() }));
    }
    return random.pick(posts.slice(-4));
  }

  const withSome = (kind, act) => async (device) => {
    const rows = await liveRowsOf(device, kind);
    if (rows.length > 0) await act(device, random.pick(rows));
  };

  const withShownNote = (act) =>
    withSome('annotation', async (device, note) => {
      const entry = (await liveRowsOf(device, 'entry')).find(({ id }) => id === note.diaryEntryId);
      if (entry) await act(device, note, entry.postSnapshot);
    });

  const newText = () => `Note ${++serial}`;

  const acts = {
    archive: (device) => archivePost(device, { post: somePost(), holdMs: 7000 }),
    async archiveAndUndo(device) {
      const archived = await acts.archive(device);
      if (random.chance(0.5)) await trySync(device);
      if (archived) await undoArchive(device, archived);
    },
    deleteEntry: withSome('entry', (device, { postId }) => deleteEntry(device, postId)),
    addNote: withSome('entry', (device, entry) => write(device, entry.postSnapshot, newText())),
    addPhoto: withSome('entry', (device, { postId }) =>
      savePhoto(device, { postId, bytes: Uint8Array.of(1, 2, 3) }),
    ),
    editNote: withShownNote(
      (device, note, post) => note.body && write(device, post, newText(), note.id),
    ),
    deleteNote: withShownNote((device, note) => deleteAnnotation(device, note.id)),
    async editCollection(device) {
      const [collection] = await liveRowsOf(device, 'collection');
      if (collection) await setPaused(device, { id: collection.id, paused: random.chance(0.5) });
      else await saveCollection(device, { settings: smartSettings('#kiln') });
    },
    gather: withSome('collection', (device, { id }) => {
      const find = { collectionId: id, post: somePost(), terms: ['#kiln'] };
      return device.db.write((tx) => gather(tx, device, [find]));
    }),
    collect: withSome('collection', (device, { id }) =>
      withSome('entry', (_, { postId }) => addByHand(device, { collectionId: id, postId }))(device),
    ),
    uncollect: withSome('item', removePost),
  };
  const weighted = [...Object.keys(acts), 'archive', 'gather', 'addNote', 'addNote', 'editNote'];

  const look = async (device) => ({
    entries: await rowsOf(device, 'entry'),
    annotations: await rowsOf(device, 'annotation'),
  });

  function remember(name, before, after) {
    for (const note of after.annotations) {
      const was = before.annotations.find(({ id }) => id === note.id);
      if (!was) notes.set(contentOf(note), { entryId: note.diaryEntryId });
      else if (note.deleted && !was.deleted)
        Object.assign(
          notes.get(contentOf(was)),
          { deleted: true },
          name !== 'deleteEntry' && { deletedAloneAt: world.now() },
        );
    }
    for (const entry of after.entries) {
      const was = before.entries.find(({ id }) => id === entry.id);
      const last = lastActs.get(entry.id);
      if (was?.updatedAt !== entry.updatedAt && (!last || isNewer(entry, last)))
        lastActs.set(entry.id, { ...entry, at: world.now() });
    }
  }

  return {
    notes,
    /** `interrupting` is set for an act in the middle of a sync, which cannot wait for another. */
    async act(device, interrupting = false) {
      const name = random.pick(weighted);
      if (name === 'archiveAndUndo') return interrupting || acts[name](device);
      const before = await look(device);
      await acts[name](device);
      remember(name, before, await look(device));
    },
    /** The user deleted it last, and no note outlived that delete to bring it back. */
    wantsGone(postId) {
      const id = entryIdOf(postId);
      const last = lastActs.get(id);
      const keepers = [...notes.values()].filter(
        (note) => note.entryId === id && (!note.deleted || note.deletedAloneAt >= last?.at),
      );
      return Boolean(last?.deleted) && keepers.length === 0;
    },
  };
}
