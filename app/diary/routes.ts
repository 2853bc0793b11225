import type { Routes } from '../navigation/types';

export type DiaryParams = {
  Diary: undefined;
  DiaryEntry: { postId: string };
};

export const diaryRoutes: Routes<DiaryParams> = {
  Diary: { path: 'diary', load: () => import('./DiaryScreen') },
  DiaryEntry: { path: 'diary/:postId', load: () => import('./EntryScreen') },
};
