import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/**
 * JSON lines built from listed fields only. Addresses hold sign-in codes and search terms, and a
 * database error's other fields quote the row, so a request is named by its route's pattern.
 */
export const loggerOptions = (
  level: string,
  stream?: LogStream,
): FastifyServerOptions['logger'] => ({
  level,
  stream,
  serializers: {
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
    err: ({ name, code, message, stack = '' }: FastifyError) => ({
      type: name,
      code,
      message,
      stack,
    }),
  },
});
