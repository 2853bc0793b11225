import { millisecondsInHour } from 'date-fns/constants';
import { URL } from 'node:url';
import cookie from '@fastify/cookie';
import type { FastifyPluginAsync } from 'fastify';
import * as z from 'zod';
import { refreshRequest, returnAddressOf, signInRequest, signOutRequest } from '@/protocol/auth';
import { ROUTES } from '@/protocol/routes';
import type { Backend } from '../backend';
import { publicConfig } from '../config';
import { Refusal } from '../errors';
import { isOurApp } from './returnAddress';
import { endIdleSessions, endSession, findByRefreshToken, IDLE_LIFE_MS } from './sessions';
import { refresh, signIn } from './signIn';

const COOKIE = 'tuckbird_refresh';
const SWEEP_EVERY_MS = 6 * millisecondsInHour;

const callbackQuery = z.object({ state: z.string(), code: z.string().optional() });

export const authRoutes: FastifyPluginAsync<Backend> = async (app, backend) => {
  const { publicUrl, requestsPerMinute } = backend.settings;
  const cookieOptions = {
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl?.startsWith('https:') ?? false,
    path: '/auth',
    maxAge: IDLE_LIFE_MS / 1000,
  } as const;

  await app.register(cookie);
  app.addHook('onRequest', app.rateLimit({ max: requestsPerMinute.perAddress }));

  app.get(ROUTES.config, () => publicConfig(backend));

  app.get(ROUTES.callback, (request, reply) => {
    const { state, code } = callbackQuery.parse(request.query);
    const address = URL.parse(returnAddressOf(state));
    if (!address || !isOurApp(backend, address)) throw new Refusal(400, 'unknownReturnAddress');
    address.searchParams.set('state', state);
    address.searchParams.set(code ? 'code' : 'error', code || 'access_denied');
    return reply.redirect(address.href);
  });

  app.post(ROUTES.signIn, async (request, reply) => {
    const asked = signInRequest.parse(request.body);
    const { refreshToken, ...session } = await signIn(backend, asked);
    if (asked.client === 'phone') return { ...session, refreshToken };
    reply.setCookie(COOKIE, refreshToken, cookieOptions);
    return session;
  });

  app.post(ROUTES.refresh, async (request, reply) => {
    const { refreshToken, rejected } = refreshRequest.parse(request.body);
    const token = refreshToken ?? request.cookies[COOKIE] ?? '';
    const session = await refresh(backend, token, rejected);
    if (!refreshToken) reply.setCookie(COOKIE, token, cookieOptions);
    return session;
  });

  app.post(ROUTES.signOut, async (request, reply) => {
    const token = signOutRequest.parse(request.body).refreshToken ?? request.cookies[COOKIE] ?? '';
    const session = await findByRefreshToken(backend, token);
    if (session) await endSession(backend, session);
    return reply.clearCookie(COOKIE, cookieOptions).code(204).send();
  });

  const sweep = setInterval(() => {
    endIdleSessions(backend).catch((err: unknown) => app.log.error({ err }, 'sweep failed'));
  }, SWEEP_EVERY_MS);
  app.addHook('onClose', () => clearInterval(sweep));
};
