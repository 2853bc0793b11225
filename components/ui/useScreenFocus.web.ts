import { useEffect, useRef } from 'react';

/** The controls that the keyboard has been on, latest first. */
let visited: HTMLElement[] = [];

document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement && target.matches(':is(.box, .words):focus-visible'))
    visited = [target, ...visited.filter((each) => each.isConnected && each !== target)];
});

function returnFocus() {
  if (document.activeElement !== document.body) return;
  const isShown = (control: HTMLElement) =>
    control.offsetParent && getComputedStyle(control).visibility === 'visible';
  visited.find(isShown)?.focus({ preventScroll: true });
}

/**
 * Moves the focus to the title of a screen that opens, and back when it closes. Without this a
 * keyboard would have to cross a whole list to reach the detail beside it.
 */
export function useScreenFocus(opened: boolean) {
  const title = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!opened) return;
    requestAnimationFrame(() => {
      if (!document.querySelector('input:focus, textarea:focus, [aria-modal]'))
        title.current?.focus({ preventScroll: true });
    });
    return () => void requestAnimationFrame(returnFocus);
  }, [opened]);
  return title;
}
