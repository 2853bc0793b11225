import { randomUUID } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import type { FastifyPluginAsync } from 'fastify';
import { connectRequest, MOST_READ_LATER_ACCOUNTS, saveRequest } from '@/protocol/readLater';
import { ROUTES } from '@/protocol/routes';
import type { Backend } from '../backend';
import { hashToken } from '../crypto';
import { refusal } from './guardedCall';
import { addLink, verifyCredential } from './service';

/** Low, because each of these may become a request to someone else's server. */
const REQUESTS_PER_MINUTE = 120;

type ByHandle = { Params: { handle: string } };

/** Every change answers with the whole list, which is what a device keeps. */
export const readLaterRoutes: FastifyPluginAsync<Backend> = async (
  app,
  { settings, store, vault, now },
) => {
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    keyGenerator: (request) => request.session.accountId,
  });

  const ownedBy = (accountId: string) =>
    store.selectFrom('read_later_accounts').where('account_id', '=', accountId);

  const list = async (accountId: string) => ({
    accounts: await ownedBy(accountId)
      .select(['handle', 'kind', 'host', 'connected_at as connectedAt'])
      .orderBy('connected_at')
      .execute(),
  });

  app.get(ROUTES.readLater, ({ session }) => list(session.accountId));

  app.post(ROUTES.readLater, async ({ body, session: { accountId } }) => {
    const credential = await verifyCredential(settings, connectRequest.parse(body));
    const addressHash = hashToken(`${credential.kind} ${credential.address}`);
    const others = await ownedBy(accountId)
      .select('handle')
      .where('address_hash', '!=', addressHash)
      .execute();
    if (others.length >= MOST_READ_LATER_ACCOUNTS) throw refusal('tooManyServices');

    const sealed = { credential: vault.seal(JSON.stringify(credential), accountId) };
    await store
      .insertInto('read_later_accounts')
      .values({
        ...sealed,
        handle: randomUUID(),
        account_id: accountId,
        address_hash: addressHash,
        kind: credential.kind,
        host: new URL(credential.address).host,
        connected_at: now(),
      })
      // Connecting the same service again is how its token is replaced.
      .onConflict((conflict) =>
        conflict.columns(['account_id', 'address_hash']).doUpdateSet(sealed),
      )
      .execute();
    return list(accountId);
  });

  app.delete<ByHandle>(`${ROUTES.readLater}/:handle`, async ({ params, session }) => {
    await store
      .deleteFrom('read_later_accounts')
      .where('account_id', '=', session.accountId)
      .where('handle', '=', params.handle)
      .execute();
    return list(session.accountId);
  });

  app.post<ByHandle>(
    `${ROUTES.readLater}/:handle/links`,
    async ({ body, params, session }, reply) => {
      const link = saveRequest.safeParse(body).data;
      if (!link) throw refusal('linkRefused');
      const row = await ownedBy(session.accountId)
        .select('credential')
        .where('handle', '=', params.handle)
        .executeTakeFirstOrThrow(() => refusal('serviceRemoved'));
      const credential = vault.open(row.credential, session.accountId);
      if (!credential) throw refusal('serviceTokenRefused');
      await addLink(settings, connectRequest.parse(JSON.parse(credential)), link.url);
      return reply.code(204).send();
    },
  );
};
