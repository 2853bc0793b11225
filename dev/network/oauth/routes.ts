import { createHash } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { SECOND } from '@/lib/time';
import { Refusal } from '../api/problems';
import type { Query } from '../api/selection';
import { HTML, noticePage } from '../pages/layout';
import { signInPage } from '../pages/signIn';
import { named } from '../routeNames';
import type { User, World } from '../world/types';
import { findUser, getUser } from '../world/users';
import { CLIENT, dropTokens, issueTokens, newSecret, SCOPES } from './tokens';

const CODE_LIFETIME = 30 * SECOND;

const Authorization = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(CLIENT.id),
  redirect_uri: z.url(),
  scope: z
    .string()
    .transform((scope) => scope.split(' '))
    .pipe(z.array(z.enum(SCOPES))),
  state: z.string().min(1).max(500),
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal('S256'),
});

type Form = { Body: Query | undefined };
type Code = z.infer<typeof Authorization> & { user: User; expiresAt: number };

const badRequest = (description: string) =>
  new Refusal(400, { error: 'invalid_request', error_description: description });

function clientForm({ headers, body = {} }: FastifyRequest<Form>) {
  const basic = Buffer.from(`${CLIENT.id}:${CLIENT.secret}`).toString('base64');
  if (headers.authorization !== `Basic ${basic}`) {
    const error_description = 'Missing valid authorization header';
    throw new Refusal(401, { error: 'unauthorized_client', error_description });
  }
  if (!headers['content-type']?.startsWith('application/x-www-form-urlencoded')) {
    throw badRequest('The body must be form-encoded.');
  }
  return body;
}

export function serveOAuth(
  app: FastifyInstance,
  world: World,
  allowsRedirect: (uri: string) => boolean,
) {
  const codes = new Map<string, Code>();

  function exchange({ code = '', redirect_uri, code_verifier = '' }: Query) {
    const issued = codes.get(code);
    codes.delete(code);
    if (!issued || issued.expiresAt <= world.now()) {
      throw badRequest('Value passed for the authorization code was invalid.');
    }
    if (issued.redirect_uri !== redirect_uri) {
      throw badRequest('Value passed for the redirect uri did not match.');
    }
    if (createHash('sha256').update(code_verifier).digest('base64url') !== issued.code_challenge) {
      throw badRequest('Value passed for the code verifier did not match.');
    }
    return issueTokens(world, issued.user, issued.scope);
  }

  function refresh({ refresh_token = '' }: Query) {
    const token = world.tokens.get(refresh_token);
    const usable = token?.kind === 'refresh' && token.expiresAt > world.now();
    if (!usable || getUser(world, token.userId).suspended) {
      throw badRequest('Value passed for the token was invalid.');
    }
    world.tokens.delete(refresh_token);
    return issueTokens(world, getUser(world, token.userId), token.scopes, token.grant);
  }

  app.route<Form>({
    method: ['GET', 'POST'],
    url: '/i/oauth2/authorize',
    ...named('authorize'),
    handler(request, reply) {
      const { data, error } = Authorization.safeParse(request.query);
      if (!data || !allowsRedirect(data.redirect_uri)) {
        const cause = error ? z.prettifyError(error) : 'The redirect_uri is not registered.';
        return reply.code(400).type(HTML).send(noticePage('This app cannot sign you in', cause));
      }
      if (request.method !== 'POST') return reply.type(HTML).send(signInPage(world));

      const callback = new URL(data.redirect_uri);
      callback.searchParams.set('state', data.state);
      const user = findUser(world, request.body?.login ?? '');
      if (user && !user.suspended) {
        const code = newSecret();
        codes.set(code, { ...data, user, expiresAt: world.now() + CODE_LIFETIME });
        callback.searchParams.set('code', code);
      } else {
        callback.searchParams.set('error', 'access_denied');
      }
      return reply.redirect(callback.href, 303);
    },
  });

  app.post<Form>('/2/oauth2/token', named('token'), (request) => {
    const form = clientForm(request);
    if (form.grant_type === 'authorization_code') return exchange(form);
    if (form.grant_type === 'refresh_token') return refresh(form);
    throw badRequest('Missing required parameter [grant_type].');
  });

  app.post<Form>('/2/oauth2/revoke', named('revoke'), (request) => {
    const { token: secret } = clientForm(request);
    if (!secret) throw badRequest('Missing required parameter [token].');
    const grant = world.tokens.get(secret)?.grant;
    dropTokens(world, (token) => token.grant === grant);
    return { revoked: true };
  });
}
