export type SessionFailure = {
  kind:
    | 'signedOut'
    | 'signInCancelled'
    | 'codeRefused'
    | 'notAllowed'
    | 'clientRefused'
    | 'noServer'
    | 'deviceLocked'
    | 'insecurePage'
    | 'diaryNotWhole'
    | 'erasureUnconfirmed';
};
