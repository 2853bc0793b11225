import type { ConnectRequest, ReadLaterRefusal } from '@/protocol/readLater';
import type { Settings } from '../settings';
import { guardedCall, refusal, type Answer } from './guardedCall';
import { recipeOf } from './kinds';

/** People paste the address of whichever page of the service they have open. */
const PAGE_OF_SERVICE = /\/(api|bookmarks|dashboard|settings|profile)(\/.*)?$/;

function call(settings: Settings, credential: ConnectRequest, path: string, body?: object) {
  const authorization = `${recipeOf(credential).scheme} ${credential.token}`;
  return guardedCall(settings, credential.address + path, authorization, body);
}

function troubleIn({ status }: Answer): ReadLaterRefusal | null {
  if (status < 300) return null;
  if (status < 400) return 'serviceRedirected';
  if (status === 401 || status === 403) return 'serviceTokenRefused';
  if (status === 404 || status === 405) return 'serviceNotFound';
  if (status === 429) return 'serviceBusy';
  return status < 500 ? 'linkRefused' : 'serviceUnreachable';
}

async function check(settings: Settings, credential: ConnectRequest) {
  const { verify, add } = recipeOf(credential);
  const answer = await call(settings, credential, verify ?? add, verify ? undefined : {});
  // Many sites answer any path with their front page.
  if (answer.status === 200 && answer.isPage) return 'serviceNotFound';
  const trouble = troubleIn(answer);
  if (trouble !== 'linkRefused') return trouble;
  // To complain that the probe holds no link, the service must have accepted the token.
  return verify ? 'serviceNotFound' : null;
}

function likelyAddresses({ kind, address }: ConnectRequest) {
  const { href, origin, pathname } = new URL(address);
  if (kind === 'other') return [href];
  const path = pathname.replace(/\/+$/, '');
  return new Set([origin + path.replace(PAGE_OF_SERVICE, ''), origin + path]);
}

/** Returns the credential with the address at which the service accepted it. */
export async function verifyCredential(settings: Settings, given: ConnectRequest) {
  const troubles: ReadLaterRefusal[] = [];
  for (const address of likelyAddresses(given)) {
    const trouble = await check(settings, { ...given, address });
    if (!trouble) return { ...given, address };
    troubles.push(trouble);
  }
  throw refusal(troubles.find((trouble) => trouble !== 'serviceNotFound') ?? 'serviceNotFound');
}

export async function addLink(settings: Settings, credential: ConnectRequest, url: string) {
  const { add, field, extra } = recipeOf(credential);
  const trouble = troubleIn(await call(settings, credential, add, { ...extra, [field]: url }));
  if (trouble) throw refusal(trouble);
}
