import {ORDER_KINDS} from '@aisleworks/domain/common/orderKinds.js';
import {createUserNameLookup} from '@aisleworks/domain/common/users.js';
import {mapValues, uniq} from 'es-toolkit';
import {applyDateRange} from '../../../records/filters.js';
import {generateQueryPages} from '../../../records/paging.js';
import {LINE_ITEM_LOOKUPS, selectColumns} from '../../../records/rows.js';

export const LEDGER_COLUMNS = [
  'id',
  'postedAt',
  'createdAt',
  'type',
  'sku',
  'itemName',
  'lotOrSerial',
  'fromBin',
  'toBin',
  'qty',
  'qtyChange',
  'uom',
  'unitCost',
  'valueChange',
  'order',
  'reason',
  'user',
  'txnId',
  'occurredAt',
  'category',
];

const ENTRY_SELECTION = {
  table: 'ledger_entries',
  columns: [
    'id',
    'postedAt',
    'createdAt',
    'type',
    'refType',
    'fromWarehouseId',
    'toWarehouseId',
    'lotOrSerial',
    'qty',
    'unitCost',
    'valueChange',
    'txnId',
    'occurredAt',
    'category',
  ],
  lookups: {
    ...LINE_ITEM_LOOKUPS,
    fromBin: ['fromBinId', 'bins', 'code'],
    toBin: ['toBinId', 'bins', 'code'],
    ...mapValues(ORDER_KINDS, ({table}) => ['refId', table, 'number']),
    user: createUserNameLookup('userId'),
  },
};

async function loadReasons(db, entries) {
  const rows = await db('stock_txns')
    .select('id', 'payload')
    .whereIn('id', uniq(entries.map(entry => entry.txnId)));
  return new Map(rows.map(({id, payload}) => [id, JSON.parse(payload).reason]));
}

export async function* generateLedgerRows(db, scope, dateRange) {
  const query = selectColumns(db, ENTRY_SELECTION)
    .where({warehouseId: scope.warehouseId})
    .modify(applyDateRange, 'postedAt', dateRange, scope.timeZone);
  for await (const entries of generateQueryPages(query, [
    'ledger_entries.id',
  ])) {
    const reasonsByTxnId = await loadReasons(db, entries);
    for (const entry of entries) {
      yield Object.assign(entry, {
        qtyChange:
          (entry.toWarehouseId ? entry.qty : 0) -
          (entry.fromWarehouseId ? entry.qty : 0),
        order: entry[entry.refType],
        reason: reasonsByTxnId.get(entry.txnId),
      });
    }
  }
}
