import type { Reader } from '@/db/database';
import { findEntry } from '@/db/diary/read';
import { sentWithoutLocation } from '@/db/outbox/posts';
import { listDrafts, listSubmitted } from '@/db/outbox/read';
import { TYPING } from '@/db/outbox/write';
import { findPost } from '@/db/posts';
import type { Draft } from '@/lib/compose/types';
import { fetchNearbyPlaces } from '@/services/network/search';
import {
  discardDraft,
  enqueueDraft,
  followDraft,
  openDraft,
  saveDraft,
  sendQueued,
} from '@/services/outbox/drafts';
import { keepPhoto } from '@/services/outbox/photos';
import { api, fromDatabase, fromService } from './api';

const findParent = async (reader: Reader, id: string) =>
  (await findPost(reader, id)) ?? (await findEntry(reader, id))?.postSnapshot ?? null;

export const composeApi = api.injectEndpoints({
  endpoints: (build) => ({
    // An editor reads its draft once and then owns it, so this is neither tagged nor kept.
    openDraft: build.query({ queryFn: fromService(openDraft), keepUnusedDataFor: 0 }),
    draft: build.query({ queryFn: fromService(followDraft), providesTags: ['draft'] }),
    drafts: build.query<Draft[], void>({
      queryFn: fromDatabase(listDrafts),
      providesTags: [TYPING],
      keepUnusedDataFor: 0,
    }),
    submitted: build.query<Draft[], void>({
      queryFn: fromDatabase(listSubmitted),
      providesTags: ['draft'],
    }),
    replyParent: build.query({ queryFn: fromDatabase(findParent), keepUnusedDataFor: 0 }),
    draftPhoto: build.query({
      queryFn: fromService((context, key: string) => context.images.uri(key)),
    }),
    locationNotice: build.query<string | null, void>({
      queryFn: fromDatabase(sentWithoutLocation.read),
      providesTags: [sentWithoutLocation.tag],
    }),

    saveDraft: build.mutation({ queryFn: fromService(saveDraft) }),
    discardDraft: build.mutation({ queryFn: fromService(discardDraft) }),
    enqueueDraft: build.mutation({ queryFn: fromService(enqueueDraft) }),
    sendQueued: build.mutation({ queryFn: fromService(sendQueued) }),
    keepDraftPhoto: build.mutation({ queryFn: fromService(keepPhoto) }),
    findPlaces: build.mutation({ queryFn: fromService(fetchNearbyPlaces) }),
    dismissLocationNotice: build.mutation<void, void>({
      queryFn: fromService(({ db }) => db.write((tx) => sentWithoutLocation.write(tx, null))),
    }),
  }),
});

export const {
  useOpenDraftQuery,
  useDraftQuery,
  useDraftsQuery,
  useSubmittedQuery,
  useReplyParentQuery,
  useDraftPhotoQuery,
  useLocationNoticeQuery,
  useDismissLocationNoticeMutation,
} = composeApi;

export { sentUnattended } from '@/services/outbox/worker';
