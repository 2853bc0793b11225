import type { Client } from '@/protocol/auth';
import type { ReadLaterKind } from '@/protocol/readLater';
import type { SyncTables } from '../sync/tables';

/** Times are milliseconds since 1970. */
export interface Tables extends SyncTables {
  /** `id` is the network's user id. */
  accounts: { id: string; handle: string; name: string; avatar_url: string | null };
  /** The account that first signed in under each allowed handle. */
  handle_bindings: { handle: string; account_id: string };
  /** The network's tokens, sealed: one pair for each account. */
  grants: {
    account_id: string;
    access_token: string;
    refresh_token: string;
    scopes: string;
    expires_at: number;
    generation: number;
    locked_until: number;
  };
  /** One for each signed-in device. */
  sessions: {
    id: string;
    account_id: string;
    client: Client;
    token_hash: string;
    refresh_hash: string;
    refreshed_at: number;
  };
  /** `credential` is sealed, and holds the address as well as the token. */
  read_later_accounts: {
    handle: string;
    account_id: string;
    address_hash: string;
    kind: ReadLaterKind;
    host: string;
    credential: string;
    connected_at: number;
  };
}
