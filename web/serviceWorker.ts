import { clientsClaim, type WorkboxPlugin } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

/** Every file of the build, filled in by `scripts/build/web.ts`. */
declare const APP_FILES: PrecacheEntry[];

/** Addresses that a browser may be sent to and that only the backend can answer. */
const BACKEND_PAGES = [/^\/(api|auth|health|media|sync)\b/];

/** Browsers charge megabytes of the diary's quota for each opaque reply, and hide its status. */
const readableReplies: WorkboxPlugin = {
  requestWillFetch: async ({ request }) =>
    new Request(request.url, { mode: 'cors', credentials: 'omit', referrerPolicy: 'no-referrer' }),
  // A picture whose host refuses such a request still shows, and is not kept.
  handlerDidError: ({ request }) => fetch(request),
};

// A new version waits for the old one's tabs to close, because they still load the old chunks.
clientsClaim();
precacheAndRoute(APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: BACKEND_PAGES }),
);
registerRoute(
  ({ request, sameOrigin }) => request.destination === 'image' && !sameOrigin,
  new CacheFirst({
    cacheName: 'pictures',
    matchOptions: { ignoreVary: true },
    plugins: [
      readableReplies,
      new ExpirationPlugin({
        maxEntries: 1000,
        maxAgeSeconds: 30 * 24 * 60 * 60,
        purgeOnQuotaError: true,
        matchOptions: { ignoreVary: true },
      }),
    ],
  }),
);
