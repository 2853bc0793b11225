import * as z from 'zod';
import type { User } from '@/protocol/auth';
import { Refusal } from '../errors';
import type { Settings } from '../settings';
import { callNetwork, jsonOf } from './call';

const tokenReply = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number().default(7200),
  scope: z.string().optional(),
});
export type NetworkTokens = z.infer<typeof tokenReply>;

const clientRefusal = z.object({ error: z.enum(['invalid_client', 'unauthorized_client']) });

const meReply = z.object({
  data: z.object({
    id: z.string().regex(/^\d+$/),
    username: z.string(),
    name: z.string(),
    profile_image_url: z.string().optional(),
  }),
});

function postForm(settings: Settings, path: string, fields: Record<string, string>) {
  const { clientId, clientSecret } = settings.network;
  const basic = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
  return callNetwork(settings, path, {
    method: 'POST',
    headers: {
      'content-type': 'application/x-www-form-urlencoded',
      ...(clientSecret && { authorization: `Basic ${basic}` }),
    },
    body: new URLSearchParams(
      clientSecret ? fields : { ...fields, client_id: clientId },
    ).toString(),
  });
}

/** Null means that the network refused the code or refresh token for good. Anything else throws. */
export async function requestTokens(
  settings: Settings,
  grant: Record<string, string>,
): Promise<NetworkTokens | null> {
  const reply = await postForm(settings, '/2/oauth2/token', grant);
  const body = jsonOf(reply);
  // The operator's credentials are at fault, which is no reason to sign a user out.
  if (clientRefusal.safeParse(body).success) throw new Refusal(502, 'clientRefused');
  if (reply.status === 400 || reply.status === 401) return null;

  const { data } = tokenReply.safeParse(body);
  if (!data) throw new Refusal(502, 'networkUnavailable');
  return data;
}

/** Best effort: the token is forgotten here whether or not the network hears of it. */
export async function revokeToken(settings: Settings, token: string): Promise<void> {
  await postForm(settings, '/2/oauth2/revoke', { token }).catch(() => {});
}

export async function identify(settings: Settings, accessToken: string): Promise<User> {
  const reply = await callNetwork(settings, '/2/users/me?user.fields=profile_image_url', {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  const me = meReply.safeParse(jsonOf(reply)).data?.data;
  if (!me) {
    throw new Refusal(
      502,
      [402, 403].includes(reply.status) ? 'clientRefused' : 'networkUnavailable',
    );
  }
  return { id: me.id, handle: me.username, name: me.name, avatarUrl: me.profile_image_url ?? null };
}
