import { randomBytes } from 'node:crypto';

/** Call after restoring a backup: every device then pulls everything and offers its own again. */
export const renewEpoch = (db) =>
  db
    .updateTable('syncEpoch')
    .set({ epoch: randomBytes(6).toString('hex') })
    .execute();
