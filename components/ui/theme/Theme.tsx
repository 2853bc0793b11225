import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import { usePreferences } from '@/hooks/usePreferences';
import { DEFAULT_PREFERENCES, type Preferences } from '@/lib/preferences';
import { dressWindow } from '@/platform/window';
import { colorsOf, variablesOf, type Scheme } from './tokens';

function themeOf(scheme: Scheme, accent: Preferences['accent'], textSize: Preferences['textSize']) {
  const colors = colorsOf(scheme, accent);
  return { scheme, colors, variables: vars(variablesOf(colors, textSize)) };
}

const Current = createContext(
  themeOf('light', DEFAULT_PREFERENCES.accent, DEFAULT_PREFERENCES.textSize),
);

/** For what cannot take a class: SVG, switches, spinners. */
export const useColors = () => use(Current).colors;

export const useScheme = () => use(Current).scheme;

/** Carries the theme's variables. A browser's modal sits outside the page and needs its own. */
export function ThemeScope({ children }: PropsWithChildren) {
  return (
    <View className="flex-1" style={use(Current).variables}>
      {children}
    </View>
  );
}

export function Theme({ children }: PropsWithChildren) {
  const [{ theme: choice, accent, textSize }] = usePreferences();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const theme = useMemo(() => themeOf(scheme, accent, textSize), [scheme, accent, textSize]);

  useEffect(() => dressWindow(choice, theme.colors.page), [choice, theme]);

  return (
    <Current value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </Current>
  );
}
