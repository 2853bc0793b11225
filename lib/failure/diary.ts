export type DiaryFailure =
  | { kind: 'entryGone' | 'emptyNote' | 'cameraDenied' | 'photoUnreadable' | 'noPasscode' }
  | { kind: 'tooManyPhotos'; most: number };
