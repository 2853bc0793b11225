import { readOtherDevicePlace, type SharedPlace } from '@/db/sync/places';
import { fullPullProgress, syncOutcome } from '@/db/sync/state';
import { readSyncStatus } from '@/db/sync/status';
import type { SyncStatus } from '@/lib/sync/status';
import { api, fromDatabase, fromService } from './api';

export const {
  useSyncStatusQuery,
  useSyncProgressQuery,
  useOtherDevicePlaceQuery,
  useSyncNowMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    syncStatus: build.query<SyncStatus, void>({
      queryFn: fromDatabase(readSyncStatus),
      providesTags: ['sync', 'unsent', syncOutcome.tag],
    }),
    syncProgress: build.query<SyncStatus['progress'], void>({
      queryFn: fromDatabase(fullPullProgress.read),
      providesTags: [fullPullProgress.tag],
    }),
    otherDevicePlace: build.query<SharedPlace | null, void>({
      queryFn: fromService(({ db, deviceId }) =>
        db.read((reader) => readOtherDevicePlace(reader, deviceId)),
      ),
      providesTags: ['sync'],
    }),
    syncNow: build.mutation<void, void>({
      queryFn: fromService(async (context) => {
        const { syncNow } = await import('@/services/sync/sync');
        await syncNow(context);
      }),
    }),
  }),
});
