import type { Database } from '@/db/database';
import type { Observable } from '@/lib/observable';
import type { Author } from '@/lib/post/types';
import type { Preferences } from '@/lib/preferences';
import type { Writer } from '@/lib/records';
import type { ImageStore } from '@/platform/imageStore/types';
import type { Session } from './session/types';

/** The open account. Every use case takes it as its first argument. */
export interface AccountContext extends Writer {
  user: Author;
  db: Database;
  images: ImageStore;
  /** Photos in messages. Like the messages, they are removed at sign-out. */
  messageImages: ImageStore;
  session: Session;
  /** A random UUID. */
  newId: () => string;
  online: Observable<boolean>;
  foreground: Observable<boolean>;
  preferences: Observable<Preferences>;
  /** Aborts when the account closes. */
  signal: AbortSignal;
}

/** State that lives as long as an account is open, made on first use. */
export function perAccount<T>(create: (context: AccountContext) => T) {
  const made = new WeakMap<Database, T>();
  return (context: AccountContext): T => {
    if (!made.has(context.db)) made.set(context.db, create(context));
    return made.get(context.db) as T;
  };
}
