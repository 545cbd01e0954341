import {fetchPage} from '../../records/paging.js';
import {applySearch} from '../../records/search.js';

/** Lists the signed-in devices of the warehouse's users and of managers, least recently synced first. */
export async function listDevices(db, {warehouseId}, pageQuery) {
  const query = db('auth_tokens')
    .join('users', 'users.id', 'userId')
    .where({active: true})
    .whereNotNull('lastSyncAt')
    .where(user => user.where({warehouseId}).orWhere({role: 'manager'}))
    .modify(applySearch, ['deviceName', 'name', 'email'], pageQuery.search)
    .select(
      'deviceName',
      'lastSyncAt',
      'unsentCount',
      db.raw('COALESCE(name, email) AS userName, LEFT(tokenHash, 16) AS id'),
    )
    .as('devices');
  return {
    ...(await db.from(query).count({deviceCount: '*'}).first()),
    ...(await fetchPage(
      db.from(query).select('*'),
      {columns: ['lastSyncAt', 'id']},
      pageQuery,
    )),
  };
}
