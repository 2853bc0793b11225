/** Who writes, and when. */
export interface Writer {
  deviceId: string;
  now: () => number;
}

/** Stamps a user's change so that it beats the version it was made on, whatever the clock says. */
export const userStamp = (writer: Writer, previous?: { updatedAt: number } | null) => ({
  updatedAt: Math.max(writer.now(), (previous?.updatedAt ?? 0) + 1),
  device: writer.deviceId,
  unsent: true,
});

/** A record's next version, as changed by the user. */
export const revised = <Row extends { updatedAt: number }>(
  writer: Writer,
  row: Row,
  changes: Partial<Row>,
): Row => ({ ...row, ...changes, ...userStamp(writer, row) });

/** Stamps an automatic creation so that every user action beats it. */
export const automaticStamp = (writer: Writer) => ({
  updatedAt: 0,
  device: writer.deviceId,
  unsent: true,
});

// Derived ids make two devices that keep the same post write the same record.

export const entryIdOf = (firstPostId: string) => `entry:${firstPostId}`;

export const membershipIdOf = (collectionId: string, firstPostId: string) =>
  `item:${collectionId}:${firstPostId}`;
