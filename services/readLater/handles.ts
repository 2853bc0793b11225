import type { Secrets } from '@/platform/secrets';
import type { ReadLaterAccount } from '@/protocol/readLater';
import type { AccountContext } from '../context';

const nameFor = ({ user }: AccountContext) => `readLater.${user.id}`;

/** The connected accounts as last heard from the backend, which alone holds their credentials. */
export async function knownAccounts(context: AccountContext, secrets: Secrets) {
  return JSON.parse((await secrets.read(nameFor(context))) ?? '[]') as ReadLaterAccount[];
}

export async function keepAccounts(
  context: AccountContext,
  secrets: Secrets,
  accounts: ReadLaterAccount[],
) {
  await secrets.write(nameFor(context), JSON.stringify(accounts));
  await context.db.write(async (tx) => tx.announce('readLater'));
}

export const forgetReadLater = (context: AccountContext, secrets: Secrets) =>
  secrets.remove(nameFor(context));
