import type { IconName } from '@/components/ui/Icon';
import { createObservable } from '@/lib/observable';
import type { Media } from '@/lib/post/types';
import { describeFailure } from '@/locales/failures';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface Toast {
  text: string;
  icon?: IconName;
  action?: Action;
}

export interface Menu {
  title: string;
  message?: string;
  items: (Action & { icon: IconName; hint?: string; danger?: boolean })[];
  onCancel?: () => void;
}

/** How long a toast, and so its Undo, stays on screen. */
export const TOAST_MS = 6000;

export const overlays = {
  toast: createObservable<Toast | null>(null),
  menu: createObservable<Menu | null>(null),
  viewer: createObservable<{ media: Media[]; index: number } | null>(null),
};

export const showToast = (toast: Toast) => overlays.toast.set(toast);

/** Says what went wrong. Takes a thrown error or an endpoint's `error`. */
export function showFailure(error: unknown, action?: Action): void {
  // The store aborts its running work when an account's screens close, which is no failure.
  if ((error as Error | undefined)?.name === 'AbortError') return;
  showToast({ text: describeFailure(error), icon: 'alert-circle', action });
}

export function showMenu(menu: Menu): void {
  overlays.menu.get()?.onCancel?.();
  overlays.menu.set(menu);
}

/** Asks before something that cannot be undone. `label` names the act, such as "Delete entry". */
export function confirm({
  label,
  icon = 'trash',
  ...question
}: {
  title: string;
  message: string;
  label: string;
  icon?: IconName;
}) {
  return new Promise<boolean>((resolve) =>
    showMenu({
      ...question,
      items: [{ label, icon, danger: true, onPress: () => resolve(true) }],
      onCancel: () => resolve(false),
    }),
  );
}

export const viewMedia = (media: Media[], index: number) => overlays.viewer.set({ media, index });
