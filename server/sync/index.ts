import type { FastifyPluginAsync } from 'fastify';
import type { Backend } from '../backend';

export const syncRoutes: FastifyPluginAsync<Backend> = async () => {};
