const FAILURE_RETENTION_MS = 7 * 24 * 3_600_000;
const MAX_LISTED_FAILURE_COUNT = 20;

/**
 * Sends `message` to a user and records the result, because a sign-in request cannot report it. A
 * success ends that address's failure, and every failure that was not specific to an address.
 */
export async function sendMonitoredMail({db, mailer}, message) {
  try {
    await mailer.sendMail(message);
  } catch (error) {
    await db('sign_in_mail_failures')
      .insert({email: message.to, reason: error.reason, failedAt: new Date()})
      .onConflict('email')
      .merge();
    throw error;
  }
  await db('sign_in_mail_failures')
    .where({email: message.to})
    .orWhereNot({reason: 'recipient'})
    .delete();
}

function selectMailFailures(db) {
  return db('sign_in_mail_failures').whereIn(
    'email',
    db('users').where({active: true}).select('email'),
  );
}

export async function countMailFailures(db) {
  return (await selectMailFailures(db).count({rowCount: '*'}).first()).rowCount;
}

/** Returns the active users whose last sign-in mail failed, most recent first. */
export function listMailFailures(db) {
  return selectMailFailures(db)
    .orderBy('failedAt', 'desc')
    .limit(MAX_LISTED_FAILURE_COUNT);
}

export async function deleteOldMailFailures(db) {
  await db('sign_in_mail_failures')
    .where('failedAt', '<', new Date(Date.now() - FAILURE_RETENTION_MS))
    .delete();
}
