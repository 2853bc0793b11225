type Flag = 0 | 1;

export interface SyncTables {
  /** Every write to an account locks its row here first. */
  sync_accounts: {
    account_id: string;
    /** The last sequence number given out. */
    head: number;
    purged_through: number;
    /** The latest row of `sync_starts`. */
    start_time: number;
    start_seq: number;
    record_bytes: number;
    image_bytes: number;
  };
  /** The account's head at each start of the server. */
  sync_starts: { account_id: string; time: number; seq: number };
  sync_records: {
    account_id: string;
    id: string;
    seq: number;
    updated_at: number;
    device: string;
    /** When the server received the tombstone. Null for a live record. */
    deleted_at: number | null;
    size: number;
    /** JSON, as a pull sends it. */
    envelope: string;
  };
  sync_receipts: { account_id: string; device: string; receipt: string };
  sync_images: {
    account_id: string;
    key: string;
    size: number;
    uploaded_at: number;
    /** It is new, or a record has stopped naming it. A purge looks at no other. */
    suspect: Flag;
  };
  sync_image_uses: { account_id: string; record_id: string; key: string };
}
