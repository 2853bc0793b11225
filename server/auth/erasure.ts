import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyPluginAsync } from 'fastify';
import { ROUTES } from '@/protocol/routes';
import type { Backend } from '../backend';
import { changeAccount } from '../sync/account';
import { imagePath } from '../sync/imageFiles';
import { deleteGrant, revokeGrant } from './grants';
import { lockAccount } from './sessions';

/** An erased account's images wait here, so that the next start removes what a crash has left. */
const binOf = ({ settings }: Backend) => join(settings.dataDir, 'images', 'erased');

async function emptyBin(backend: Backend) {
  for (const name of await readdir(binOf(backend)))
    await rm(join(binOf(backend), name), { recursive: true, force: true });
}

/** The handle's binding stays: without it, whoever takes that handle next could sign in. */
async function eraseAccount(backend: Backend, accountId: string) {
  // Under sync's lock, so that no push or upload lands after it.
  const grant = await changeAccount(backend.store, accountId, async (tx) => {
    await lockAccount(tx, accountId);
    const deleted = await deleteGrant(tx, accountId).executeTakeFirst();
    // Every table that the account owns follows, by its foreign key.
    await tx.deleteFrom('accounts').where('id', '=', accountId).execute();

    const images = imagePath(backend.settings.dataDir, accountId, '');
    await mkdir(images, { recursive: true });
    await rename(images, join(binOf(backend), randomUUID()));
    return deleted;
  });
  await Promise.all([emptyBin(backend), grant && revokeGrant(backend, grant)]);
}

export const erasureRoutes: FastifyPluginAsync<Backend> = async (app, backend) => {
  await mkdir(binOf(backend), { recursive: true, mode: 0o700 });
  await emptyBin(backend);

  app.delete(ROUTES.account, async ({ session }, reply) => {
    await eraseAccount(backend, session.accountId);
    return reply.code(204).send();
  });
};
