import type * as native from './compiled';

/** The web app's security policy forbids making code from text, so schemas stay as they are. */
export const compiled: typeof native.compiled = (schema) => () => schema;
