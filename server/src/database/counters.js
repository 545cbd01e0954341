import {insertRows} from './bulk.js';
import {queueWrite, runSql} from './runSql.js';

/** Locks the named counter until `trx` ends and returns its value. It also serves as a mutex. */
export async function lockCounter(trx, name) {
  await insertRows(trx, 'counters', [{name, value: 0}], ['name']);
  // A locking read returns the current value in a snapshot transaction too.
  const [{value}] = await runSql(
    trx,
    'SELECT value FROM counters WHERE name = ? FOR UPDATE',
    [name],
  );
  return value;
}

export function setCounter(trx, name, value) {
  return queueWrite(trx, 'UPDATE counters SET value = ? WHERE name = ?', [
    value,
    name,
  ]);
}
