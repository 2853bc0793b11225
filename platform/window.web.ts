import { getLocales } from 'expo-localization';
import type { Preferences } from '@/lib/preferences';

export const layoutDirection = getLocales()[0].textDirection;

export function dressWindow(theme: Preferences['theme'], background: string): void {
  const root = document.documentElement;
  root.dir = layoutDirection;
  root.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  root.style.backgroundColor = background;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
}

export const textFlow = (direction: 'ltr' | 'rtl') => ({ writingDirection: direction });
