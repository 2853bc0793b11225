import { REST_MS } from '../layout';

/**
 * Reports an element's scrolling, and its coming to rest. The events stop at the window, because
 * React and React Native for Web would each build one of their own for every frame of a scroll.
 */
export function observeScroll(
  element: Element,
  report: (offset: number, scrolling: boolean) => void,
) {
  let timer: ReturnType<typeof setInterval> | undefined;
  let moved = false;

  function checkRest() {
    if (moved) return void (moved = false);
    clearInterval(timer);
    timer = undefined;
    report(element.scrollTop, false);
  }

  function onScroll(event: Event) {
    if (event.target !== element) return;
    event.stopPropagation();
    moved = true;
    timer ??= setInterval(checkRest, REST_MS / 2);
    report(element.scrollTop, true);
  }

  addEventListener('scroll', onScroll, true);
  return () => {
    removeEventListener('scroll', onScroll, true);
    clearInterval(timer);
  };
}
