import type { Client } from '@/protocol/auth';

export const client: Client = 'web';

export const serverUrl = () => location.origin;
