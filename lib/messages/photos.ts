const GUARDED = /^https?:\/\/[^/]+\/[\w.]+\/ton\/data\/dm\/(\d+\/\d+\/[\w-]+\.\w+)(?:[:?].*)?$/;

/** The name under which the API serves a message's photo, if its address needs a token. */
export const guardedPhotoName = (url: string) => GUARDED.exec(url)?.[1] ?? null;
