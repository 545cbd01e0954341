import {timestampField} from '@aisleworks/domain/common/fields.js';
import {isEqual, keyBy, pick, sortBy} from 'es-toolkit';
import {z} from 'zod';
import {
  deleteRowsByKey,
  insertRows,
  selectByKeys,
} from '../../database/bulk.js';
import {applySearch} from '../../records/search.js';
import {fetchSortedPage} from '../../records/sorting.js';
import {fetchTotals} from '../../records/totals.js';

const LAST_SYNC_RESOLUTION_MS = 60_000;

const getTokenBasedId = ({tokenHash}) => tokenHash.slice(0, 16);

/** Records completed syncs; each at most once a minute while nothing else changes. Without an `id`, a device is known by its token. */
export async function recordDeviceSyncs(db, syncs) {
  const devices = syncs.map(sync => ({
    ...sync,
    id: sync.id ?? getTokenBasedId(sync),
  }));
  const rowsById = keyBy(
    await selectByKeys(
      db,
      'SELECT * FROM devices WHERE id IN (?)',
      devices.map(({id}) => id),
    ),
    row => row.id,
  );
  const lastSyncAt = new Date();
  const isCurrent = device =>
    lastSyncAt - rowsById[device.id]?.lastSyncAt < LAST_SYNC_RESOLUTION_MS &&
    isEqual(pick(rowsById[device.id], Object.keys(device)), device);
  const rows = sortBy(
    devices.filter(device => !isCurrent(device)),
    ['id'],
  ).map(device => ({...device, lastSyncAt}));
  await insertRows(db, 'devices', rows, Object.keys(rows[0] ?? {}));
  await deleteRowsByKey(
    db,
    'devices',
    ['id'],
    rows
      .filter(
        row =>
          row.id !== getTokenBasedId(row) &&
          row.tokenHash !== rowsById[row.id]?.tokenHash,
      )
      .map(row => [getTokenBasedId(row)]),
  );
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
