const LEASE_DURATION_MS = 2 * 60_000;

/** Runs `work()` unless another caller, in any server process, holds the lease `name`. */
export async function runWithLease(db, name, work) {
  await db('job_leases')
    .insert({name, expiresAt: new Date(0)})
    .onConflict('name')
    .ignore();
  const expiresAt = new Date(Date.now() + LEASE_DURATION_MS);
  if (
    await db('job_leases')
      .where({name})
      .where('expiresAt', '<=', new Date())
      .update({expiresAt})
  ) {
    try {
      await work();
    } finally {
      await db('job_leases')
        .where({name, expiresAt})
        .update({expiresAt: new Date()});
    }
  }
}
