export type DiaryFailure = never;
