import { Mutex } from 'async-mutex';
import { revokeSession } from '../session/auth';
import type { Credentials } from '../session/session';
import type { Device } from './types';

const OWED = 'signOuts';

type Ended = Pick<Credentials, 'refreshToken'>;

/** Signing out works offline. The backend is told as soon as it can be reached. */
export function createRevocations({ secrets, link }: Device) {
  const edits = new Mutex();
  const sending = new Mutex();
  const read = async () => JSON.parse((await secrets.read(OWED)) ?? '[]') as Ended[];
  const edit = (change: (owed: Ended[]) => Ended[]) =>
    edits.runExclusive(async () => {
      const owed = change(await read());
      await (owed.length > 0 ? secrets.write(OWED, JSON.stringify(owed)) : secrets.remove(OWED));
    });

  return {
    owe: ({ refreshToken }: Ended) => edit((owed) => [...owed, { refreshToken }]),
    settle: () =>
      sending.runExclusive(async () => {
        for (const { refreshToken } of await read()) {
          await revokeSession(link, refreshToken);
          await edit((owed) => owed.slice(1));
        }
      }),
  };
}
