import { exportDiary } from '@/services/transfer/export/exportDiary';
import { importBookmarks } from '@/services/transfer/import/bookmarks';
import { keepLinkedPost } from '@/services/transfer/import/link';
import { importXArchive } from '@/services/transfer/import/xArchive';
import { restoreDiary } from '@/services/transfer/restore/restoreDiary';
import { api, fromService } from './api';

export { cancelJob, currentJob } from '@/services/transfer/job';

export const { endpoints: transfer, useKeepLinkedPostMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    exportDiary: build.mutation({ queryFn: fromService(exportDiary) }),
    restoreDiary: build.mutation({ queryFn: fromService(restoreDiary) }),
    importBookmarks: build.mutation({ queryFn: fromService(importBookmarks) }),
    importXArchive: build.mutation({ queryFn: fromService(importXArchive) }),
    keepLinkedPost: build.mutation({ queryFn: fromService(keepLinkedPost) }),
  }),
});
