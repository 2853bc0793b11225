import type { Routes } from '../navigation/types';

export type SettingsParams = {
  Settings: undefined;
  Appearance: undefined;
};

export const settingsRoutes: Routes<SettingsParams> = {
  Settings: { path: 'settings', load: () => import('./SettingsScreen') },
  Appearance: { path: 'settings/appearance', load: () => import('./AppearanceScreen') },
};
