/** The service worker fills this cache. */
export const forgetSeenPictures = () => caches.delete('pictures');
