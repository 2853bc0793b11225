export type ComposeFailure =
  /** A send got no clear answer, and the network could not be searched for it. */
  | { kind: 'sendUnchecked' }
  /** A send got no clear answer, and a search did not find it. */
  | { kind: 'sendUnconfirmed' }
  | { kind: 'earlierVersionSent' | 'draftPhotoMissing' };
