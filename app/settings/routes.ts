import type { Routes } from '../navigation/types';

export type SettingsParams = {
  Settings: undefined;
  Appearance: undefined;
};

export const settingsRoutes: Routes<SettingsParams> = {};
