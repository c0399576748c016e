const EXPIRING_TABLES = ['session', 'emailCode', 'passkeyChallenge', 'allowance'];

export async function forgetExpired(db, now) {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expiresAt', '<=', now.toISOString()).execute();
  }
}
