import { createObservable } from '../observable';
import type { DraftContent } from './types';

/**
 * Holds a draft while it is being written. Every change is saved at once, with no timer that a
 * crash could beat; changes made during a save share the next one.
 */
export function createEditor(
  initial: DraftContent,
  save: (content: DraftContent) => Promise<void>,
) {
  const content = createObservable(initial);
  let unsaved: DraftContent | null = null;
  let saving = Promise.resolve();

  async function saveLatest() {
    const latest = unsaved;
    unsaved = null;
    if (latest) await save(latest);
  }

  return {
    content,
    change(edit: Partial<DraftContent>) {
      unsaved = { ...content.get(), ...edit };
      content.set(unsaved);
      saving = saving.then(saveLatest, saveLatest);
    },
    /** The draft as it is now, once no save of it is pending. A late save would unqueue it. */
    async settled(): Promise<DraftContent> {
      const current = content.get();
      await saving;
      return current;
    },
  };
}

export type Editor = ReturnType<typeof createEditor>;
