import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Settings } from './settings';

/** A reply from the API, a user's image included, is never stored and never runs as a page. */
export const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

export function pageHeaders({ network, publicUrl }: Settings): FastifyHelmetOptions {
  // X keeps videos and default avatars on siblings of its picture host.
  const media = network.mediaUrl.replace('//pbs.twimg.com', '//*.twimg.com');
  const pictures = ["'self'", 'blob:', 'data:', media];
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: pictures,
        mediaSrc: pictures,
        // The diary fetches pictures to keep its own copies.
        connectSrc: pictures,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  };
}
