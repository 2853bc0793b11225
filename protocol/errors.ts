import * as z from 'zod/mini';

/** The body of every refusal that the backend itself makes. `error` is a code, not a sentence. */
export const errorReply = z.object({ error: z.string() });
