import { knownAccounts } from '@/services/readLater/handles';
import {
  accountsToOffer,
  connectAccount,
  refreshAccounts,
  removeAccount,
  saveLink,
} from '@/services/readLater/readLater';
import { api, fromService } from './api';

export const readLaterApi = api.injectEndpoints({
  endpoints: (build) => ({
    readLaterAccounts: build.query({
      queryFn: fromService(knownAccounts),
      providesTags: ['readLater'],
    }),
    refreshReadLater: build.mutation({ queryFn: fromService(refreshAccounts) }),
    connectReadLater: build.mutation({ queryFn: fromService(connectAccount) }),
    removeReadLater: build.mutation({ queryFn: fromService(removeAccount) }),
    accountsToOffer: build.mutation({ queryFn: fromService(accountsToOffer) }),
    saveLink: build.mutation({ queryFn: fromService(saveLink) }),
  }),
});

export const {
  useReadLaterAccountsQuery,
  useRefreshReadLaterMutation,
  useConnectReadLaterMutation,
  useRemoveReadLaterMutation,
} = readLaterApi;
