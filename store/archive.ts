import {
  archivePost,
  deleteEntry,
  unarchivePost,
  undoArchive,
  undoUnarchive,
} from '@/services/diary/archive';
import { api, fromService } from './api';

export const archiveApi = api.injectEndpoints({
  endpoints: (build) => ({
    archivePost: build.mutation({ queryFn: fromService(archivePost) }),
    undoArchive: build.mutation({ queryFn: fromService(undoArchive) }),
    unarchivePost: build.mutation({ queryFn: fromService(unarchivePost) }),
    undoUnarchive: build.mutation({ queryFn: fromService(undoUnarchive) }),
    deleteEntry: build.mutation({ queryFn: fromService(deleteEntry) }),
  }),
});
