import {timestampField} from '@aisleworks/domain/common/fields.js';
import {z} from 'zod';
import {applySearch} from '../../records/search.js';
import {fetchSortedPage} from '../../records/sorting.js';
import {fetchTotals} from '../../records/totals.js';

const LAST_SYNC_RESOLUTION_MS = 60_000;

/** Records a completed sync; at most once a minute while nothing else changes. Without an `id`, a device is known by its token. */
export async function recordDeviceSync(db, {id, ...fields}) {
  const tokenBasedId = fields.tokenHash.slice(0, 16);
  const device = {id: id ?? tokenBasedId, ...fields};
  const isCurrent = await db('devices')
    .where(device)
    .where('lastSyncAt', '>', new Date(Date.now() - LAST_SYNC_RESOLUTION_MS))
    .first('id');
  if (isCurrent) {
    return;
  }
  await db('devices')
    .insert({...device, lastSyncAt: new Date()})
    .onConflict('id')
    .merge();
  if (id) {
    await db('devices').where({id: tokenBasedId}).delete();
  }
}

function selectSignedInDevices(db) {
  return db('devices')
    .join('users', 'users.id', 'userId')
    .whereIn('tokenHash', db('auth_tokens').select('tokenHash'))
    .where({active: true});
}

/** Returns `{warehouseId, oldestSyncAt, unsentCount}` for each warehouse that has signed-in devices. */
export function summarizeDevices(db) {
  return selectSignedInDevices(db)
    .groupBy('devices.warehouseId')
    .select('devices.warehouseId')
    .min({oldestSyncAt: 'lastSyncAt'})
    .sum({unsentCount: 'unsentCount'});
}

/** Selects the signed-in devices of the warehouse and of managers, or without `warehouseId` all of them. */
export function selectDevices(db, {warehouseId, unsyncedSince, search}) {
  const query = selectSignedInDevices(db)
    .where(
      sync =>
        unsyncedSince &&
        sync
          .where('lastSyncAt', '<', unsyncedSince)
          .orWhere('unsentCount', '>', 0),
    )
    .where(
      scope =>
        warehouseId &&
        scope
          .where('devices.warehouseId', warehouseId)
          .orWhere({role: 'manager'}),
    )
    .modify(applySearch, ['devices.name', 'users.name', 'email'], search)
    .select(
      'devices.id',
      {deviceName: 'devices.name'},
      'lastSyncAt',
      'unsentCount',
      db.raw('COALESCE(users.name, email) AS userName'),
    )
    .as('devices');
  return db.from(query);
}

const ORDERS = {
  sorts: {lastSyncAt: {}, userName: {}, deviceName: {}, unsentCount: {}},
  keyColumns: ['id'],
  defaultOrder: {columns: ['lastSyncAt', 'id']},
};

export const DEVICE_LIST = {
  summary: 'List signed-in devices, least recently synced first',
  sortNames: Object.keys(ORDERS.sorts),
  recordSchema: z.object({
    id: z.string(),
    deviceName: z.string(),
    userName: z.string(),
    lastSyncAt: timestampField,
    unsentCount: z.int(),
  }),
  pageShape: {deviceCount: z.int()},
  listRows: async (db, filters) => ({
    ...(await selectDevices(db, filters).count({deviceCount: '*'}).first()),
    ...(await fetchSortedPage(
      db,
      selectDevices(db, filters).select('*'),
      ORDERS,
      filters,
    )),
  }),
  sumRows: (db, filters) =>
    fetchTotals(db, selectDevices(db, filters), {unsentCount: 'unsentCount'}),
};
