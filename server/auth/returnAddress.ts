import { APP_RETURN } from '@/protocol/routes';
import type { Backend } from '../backend';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

/** A sign-in code is forwarded only to the phone app or to this server's own web app. */
export function isOurApp({ settings, publicUrl }: Backend, address: URL): boolean {
  if (address.href === APP_RETURN) return true;
  if (settings.extraReturnSchemes.includes(address.protocol.slice(0, -1))) return true;

  const own = new URL(publicUrl());
  // A browser keeps each name of this machine apart, so it must return to the one it left.
  if (LOOPBACK.includes(own.hostname) && LOOPBACK.includes(address.hostname)) {
    own.hostname = address.hostname;
  }
  return address.href === own.href;
}
