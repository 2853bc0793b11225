import type { Routes } from '../navigation/types';

export type TransferParams = {
  Transfer: { collection?: string } | undefined;
};

export const transferRoutes: Routes<TransferParams> = {
  Transfer: { path: 'settings/transfer', load: () => import('./TransferScreen') },
};
