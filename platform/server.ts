import { FailureError } from '@/lib/failure';
import type { Client } from '@/protocol/auth';

export const client: Client = 'phone';

export function serverUrl(): string {
  const address = process.env.EXPO_PUBLIC_SERVER_URL?.trim();
  if (!address) throw new FailureError({ kind: 'noServer' });
  return address.replace(/\/+$/, '');
}
