import {foldCase, getLotId} from '@aisleworks/domain/common/codes.js';
import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {listGtinForms} from '@aisleworks/domain/scanning/gtin.js';
import {parseScan} from '@aisleworks/domain/scanning/parseScan.js';
import {resolveScan} from '@aisleworks/domain/scanning/resolveScan.js';
import {union} from 'es-toolkit';
import {runSql} from '../../database/runSql.js';
import {buildColumnsSql, readRow} from '../../records/rows.js';
import {listWarehouseScopes} from '../warehouses/scope.js';
import {itemRepository} from './repository.js';
import {presentItems} from './service.js';

// Returns a row per match and extra barcode, because separate queries cost a fifth of the throughput.
const CANDIDATES_SQL = `
  SELECT ${buildColumnsSql(itemRepository)}, lotOrSerial, position, extra.barcode AS extraBarcode, packQty
  FROM (
    SELECT itemId, lotOrSerial FROM lots WHERE lotOrSerial IN (?)
    UNION ALL SELECT itemId, NULL FROM item_barcodes WHERE barcode IN (?)
    UNION ALL SELECT id, NULL FROM items WHERE barcode IN (?)
    UNION ALL SELECT id, NULL FROM items WHERE rfidEpc IN (?)
    UNION ALL SELECT id, NULL FROM items WHERE skuKey IN (?)
    UNION ALL SELECT id, NULL FROM items WHERE id IN (?)
  ) AS matches
  STRAIGHT_JOIN items ON items.id = matches.itemId
  LEFT JOIN item_barcodes AS extra ON extra.itemId = items.id`;

/** Returns a store with every item and lot that one of `scanEvents` can denote. */
async function loadCandidates(db, scanEvents) {
  const codes = scanEvents.map(scanEvent => parseScan(scanEvent));
  const values = codes.map(code => code.value);
  const gtins = codes.flatMap(code => code.gtins);
  const keys = values.map(foldCase);
  const barcodes = union(values, gtins.flatMap(listGtinForms));
  const itemIds = codes.map(code => code.fields.itemId ?? null);
  const rows = await runSql(db, CANDIDATES_SQL, [
    values,
    barcodes,
    barcodes,
    keys,
    keys,
    itemIds,
  ]);
  const itemsById = new Map();
  const lots = [];
  for (const {lotOrSerial, position, extraBarcode, packQty, ...row} of rows) {
    if (!itemsById.has(row.id)) {
      row.barcodes = [];
      itemsById.set(row.id, readRow(row, itemRepository.columnTypes));
    }
    if (position !== null) {
      itemsById.get(row.id).barcodes[position] = {
        barcode: extraBarcode,
        packQty,
      };
    }
    if (lotOrSerial) {
      const lot = {itemId: row.id, lotOrSerial};
      lots.push({id: getLotId(lot), ...lot});
    }
  }
  return RecordStore.from({items: [...itemsById.values()], lots});
}

/**
 * Returns, for each of `lookups` (`{barcode, user, warehouseId}`), the items that the scanned value
 * resolves to by the same rules as on a device, with their stock.
 */
export async function lookUpScans(db, lookups) {
  const scanEvents = lookups.map(({barcode}) => ({
    source: 'manual',
    value: barcode,
  }));
  const [state, scopes] = await Promise.all([
    loadCandidates(db, scanEvents),
    listWarehouseScopes(db),
  ]);
  const requestLists = lookups.map(({user, warehouseId}, index) => {
    const resolution = resolveScan(state, scanEvents[index]);
    return (resolution.matches ?? [resolution]).flatMap(
      ({item, lotOrSerial}) =>
        item ? {item, user, warehouseId, lotOrSerial} : [],
    );
  });
  const items = await presentItems(db, requestLists.flat(), scopes);
  return requestLists.map(requests => items.splice(0, requests.length));
}
