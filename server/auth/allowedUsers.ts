import type { User } from '@/protocol/auth';
import type { Backend } from '../backend';

/** Handles change hands, so a listed one admits only the account that first signed in with it. */
export async function bindHandle({ store, settings }: Backend, user: User): Promise<void> {
  const handle = `@${user.handle.toLowerCase()}`;
  if (!settings.allowedUsers.includes(handle)) return;
  await store
    .insertInto('handle_bindings')
    .values({ handle, account_id: user.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isAllowed({ store, settings }: Backend, accountId: string) {
  const { allowedUsers } = settings;
  if (allowedUsers.includes('*') || allowedUsers.includes(accountId)) return true;
  const binding = await store
    .selectFrom('handle_bindings')
    .select('handle')
    .where('handle', 'in', allowedUsers)
    .where('account_id', '=', accountId)
    .executeTakeFirst();
  return binding !== undefined;
}
