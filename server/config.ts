import type { Config } from '@/protocol/auth';
import { ROUTES } from '@/protocol/routes';
import type { Backend } from './backend';

const SCOPES = [
  'tweet.read',
  'users.read',
  'offline.access',
  'tweet.write',
  'media.write',
  'like.write',
  'bookmark.read',
  'dm.read',
  'dm.write',
];

/** What the app learns at run time, so that one build serves any operator. */
export function publicConfig({ settings, publicUrl }: Backend): Config {
  const { clientId, apiUrl, webUrl, mediaUrl } = settings.network;
  return {
    clientId,
    redirectUri: publicUrl() + ROUTES.callback,
    scopes: SCOPES,
    apiUrl,
    webUrl,
    mediaUrl,
    dailyBudget: settings.dailyBudget,
  };
}
