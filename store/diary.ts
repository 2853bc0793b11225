import type { Change } from '@/db/changes';
import { diaryCount } from '@/db/diary/count';
import { countAnniversaries, type Place } from '@/db/diary/list';
import { CAUGHT_UP } from '@/db/diary/searchIndex';
import type { DiaryView } from '@/lib/diary/types';
import { entryIdOf } from '@/lib/records';
import { deleteAnnotation, saveNote, savePhoto } from '@/services/diary/annotations';
import { keepDraft } from '@/services/diary/drafts';
import { openEntry } from '@/services/diary/entry';
import { readPage, type DiaryPage } from '@/services/diary/pages';
import { api, fromDatabase, fromService } from './api';

const imageTags = (keys: readonly string[] = []) =>
  keys.map((id): Change => ({ type: 'image', id }));

export const {
  useDiaryInfiniteQuery,
  useEntryCountQuery,
  useAnniversaryCountQuery,
  useEntryQuery,
  useSaveNoteMutation,
  useSavePhotoMutation,
  useDeleteAnnotationMutation,
  useKeepNoteDraftMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    diary: build.infiniteQuery<DiaryPage, DiaryView, Place | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      queryFn: fromService((context, { queryArg, pageParam }) =>
        readPage(context, queryArg, pageParam),
      ),
      providesTags: (result) => [
        'diary',
        result?.pages[0]?.catchingUp ? CAUGHT_UP : null,
        ...imageTags(result?.pages.flatMap((page) => page.awaited)),
      ],
      // Each keystroke of a search is a query of its own.
      keepUnusedDataFor: 5,
    }),
    entryCount: build.query<number, void>({
      queryFn: fromDatabase(diaryCount.read),
      providesTags: [diaryCount.tag],
    }),
    anniversaryCount: build.query({
      queryFn: fromDatabase(countAnniversaries),
      providesTags: ['diary'],
    }),
    entry: build.query({
      queryFn: fromService(openEntry),
      providesTags: (result, _error, postId) => [
        { type: 'entry', id: entryIdOf(postId) },
        ...imageTags(result?.awaited),
      ],
    }),
    saveNote: build.mutation({ queryFn: fromService(saveNote) }),
    savePhoto: build.mutation({ queryFn: fromService(savePhoto) }),
    deleteAnnotation: build.mutation({ queryFn: fromService(deleteAnnotation) }),
    keepNoteDraft: build.mutation({ queryFn: fromService(keepDraft) }),
  }),
});
