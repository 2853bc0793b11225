import { createObservable } from '../observable';
import type { DraftContent } from './types';

/**
 * Holds a draft while it is being written. Every change is saved at once, with no timer that a
 * crash could beat; changes made during a save share the next one. `save` resolves to whether it
 * worked.
 */
export function createEditor(
  initial: DraftContent,
  save: (content: DraftContent) => Promise<boolean>,
) {
  const content = createObservable(initial);
  let unsaved: DraftContent | null = null;
  let saving = Promise.resolve();
  let kept = true;

  async function saveLatest() {
    const latest = unsaved;
    unsaved = null;
    if (latest) kept = await save(latest);
  }

  return {
    content,
    change(edit: Partial<DraftContent>) {
      unsaved = { ...content.get(), ...edit };
      content.set(unsaved);
      saving = saving.then(saveLatest, saveLatest);
    },
    /** Resolves, once no save is pending, to whether the last change is on the disk. */
    stored: () => saving.then(() => kept),
    /** The draft as it is now, once no save of it is pending. A late save would unqueue it. */
    async settled(): Promise<DraftContent> {
      const current = content.get();
      await saving;
      return current;
    },
  };
}

export type Editor = ReturnType<typeof createEditor>;
