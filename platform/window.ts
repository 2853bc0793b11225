import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, I18nManager } from 'react-native';
import type { Preferences } from '@/lib/preferences';

export const layoutDirection: 'ltr' | 'rtl' = I18nManager.isRTL ? 'rtl' : 'ltr';

/** Makes what the system draws, such as the keyboard and the window behind the app, match the theme. */
export function dressWindow(theme: Preferences['theme'], background: string): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void setBackgroundColorAsync(background);
}
