import type { Preferences } from '@/lib/preferences';
import { i18n } from '@/locales/i18n';

export const layoutDirection = i18n.dir(navigator.language);

export function dressWindow(theme: Preferences['theme'], background: string): void {
  const root = document.documentElement;
  root.dir = layoutDirection;
  root.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  root.style.backgroundColor = background;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
}
