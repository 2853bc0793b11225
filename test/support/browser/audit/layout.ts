/**
 * Runs in the page. Lists each target that is too small for a thumb, and each text or control that
 * leaves its box. An ellipsis and a scrolling box are deliberate, so they hold what is in them.
 */
export function findLayoutFaults() {
  const TARGET = 44;
  const SLACK = 1.5;
  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const seen = (selector) =>
    [...root.querySelectorAll(selector)].filter((element) => {
      const { top, bottom } = element.getBoundingClientRect();
      return (
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !element.parentElement.closest('[aria-hidden="true"]') &&
        // A list parks its spare rows far above the window.
        bottom > -100_000 &&
        bottom > top
      );
    });
  const nameOf = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;

  function escapeOf(element) {
    const box = element.getBoundingClientRect();
    let floats = false;
    let scrolls = false;
    for (let inner = element; inner !== document.body; inner = inner.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(inner.parentElement);
      if (display === 'contents') continue;
      if (/auto|scroll/.test(overflowX) && overflowY === 'hidden') return null;
      const { position, margin } = getComputedStyle(inner);
      if (position === 'fixed') return null;
      floats ||= position === 'absolute' || margin.includes('-');
      scrolls ||= /auto|scroll/.test(overflowY);
      if (floats && overflowX === 'visible') continue;
      const outer = inner.parentElement.getBoundingClientRect();
      const across = Math.max(outer.left - box.left, box.right - outer.right);
      const down = scrolls ? 0 : Math.max(outer.top - box.top, box.bottom - outer.bottom);
      if (across > SLACK) return `is ${Math.round(across)} px too wide for its box`;
      if (down > SLACK) return `is ${Math.round(down)} px too tall for its box`;
    }
    return null;
  }

  const controls = seen('button, input, textarea, [role="button"], [role="link"]:not(.words *)');
  const texts = seen('.words:not(.words *)');
  const faults = [];
  if (document.documentElement.scrollWidth > innerWidth) faults.push('The page scrolls sideways');
  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    // A chart whose marks are this fine is also offered as a list.
    const isMark = control.closest('svg, [data-testid="chart-weekdays"]');
    if (Math.min(width, height) < TARGET - 0.5 && !isMark)
      faults.push(`${nameOf(control)} is a target of ${Math.round(width)} × ${Math.round(height)}`);
  }
  for (const text of texts) {
    const squeezed = text.clientWidth < Math.min(text.scrollWidth - SLACK, 24);
    if (squeezed && !text.ariaHidden) faults.push(`${nameOf(text)} has no room`);
  }
  for (const element of [...controls, ...texts]) {
    const escape = escapeOf(element);
    if (escape) faults.push(`${nameOf(element)} ${escape}`);
  }
  return [...new Set(faults)];
}
