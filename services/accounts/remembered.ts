import type { Credentials } from '../session/session';
import type { Device } from './types';

const ACCOUNT = 'account';
const DEVICE_ID = 'deviceId';
const NO_TOKENS = { sessionToken: undefined, refreshToken: undefined, accessToken: undefined };

/** The account that opens at launch. */
export async function recallAccount({ secrets }: Device): Promise<Credentials | null> {
  return JSON.parse((await secrets.read(ACCOUNT)) ?? 'null') as Credentials | null;
}

export function rememberAccount({ secrets, link }: Device, account: Credentials): Promise<void> {
  const keepsTokens = link.client === 'phone' && !account.lost;
  return secrets.write(
    ACCOUNT,
    JSON.stringify(keepsTokens ? account : { ...account, ...NO_TOKENS }),
  );
}

export const forgetAccount = ({ secrets }: Device) => secrets.remove(ACCOUNT);

export async function deviceIdOf({ secrets, newId }: Device): Promise<string> {
  const known = await secrets.read(DEVICE_ID);
  if (known) return known;
  const id = newId();
  await secrets.write(DEVICE_ID, id);
  return id;
}
