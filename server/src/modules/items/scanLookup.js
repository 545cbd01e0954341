import {foldCase, getLotId} from '@aisleworks/domain/codes.js';
import {listGtinForms} from '@aisleworks/domain/scanning/gtin.js';
import {parseScan} from '@aisleworks/domain/scanning/parseScan.js';
import {resolveScan} from '@aisleworks/domain/scanning/resolveScan.js';
import RecordStore from '@aisleworks/domain/state/RecordStore.js';
import {union} from 'es-toolkit';
import {itemRepository} from './repository.js';
import {loadItemStock} from './service.js';

const CANDIDATES_SQL = `
  SELECT id AS itemId, NULL AS lotOrSerial FROM items WHERE barcode IN (:barcodes)
  UNION ALL SELECT itemId, NULL FROM item_barcodes WHERE barcode IN (:barcodes)
  UNION ALL SELECT id, NULL FROM items WHERE rfidEpc IN (:keys)
  UNION ALL SELECT id, NULL FROM items WHERE skuKey IN (:keys)
  UNION ALL SELECT itemId, lotOrSerial FROM lots WHERE lotOrSerial IN (:values)`;

/** Returns a store with every item and lot that one of `scanEvents` can denote. */
async function loadCandidates(db, scanEvents) {
  const codes = scanEvents.map(scanEvent => parseScan(scanEvent));
  const values = codes.map(code => code.value);
  const gtins = codes.flatMap(code => code.gtins);
  const [rows] = await db.raw(CANDIDATES_SQL, {
    values,
    keys: values.map(foldCase),
    barcodes: union(values, gtins.flatMap(listGtinForms)),
  });
  const references = [...rows, ...codes.map(code => code.fields)];
  return RecordStore.from({
    items: await itemRepository.findByIds(
      db,
      references.flatMap(({itemId}) => itemId ?? []),
    ),
    lots: rows
      .filter(row => row.lotOrSerial)
      .map(lot => ({...lot, id: getLotId(lot)})),
  });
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
  const state = await loadCandidates(db, scanEvents);
  const addStock = await loadItemStock(db, state.list('items'), lookups);
  return lookups.map(({warehouseId}, index) => {
    const resolution = resolveScan(state, scanEvents[index]);
    return (resolution.matches ?? [resolution]).flatMap(({item}) =>
      item ? addStock(item, warehouseId) : [],
    );
  });
}
