import {foldCase, getLotId} from '@aisleworks/domain/codes.js';
import {listGtinForms} from '@aisleworks/domain/scanning/gtin.js';
import {parseScan} from '@aisleworks/domain/scanning/parseScan.js';
import {resolveScan} from '@aisleworks/domain/scanning/resolveScan.js';
import RecordStore from '@aisleworks/domain/state/RecordStore.js';
import {itemRepository} from './repository.js';

/** Returns the items that the scanned `text` resolves to, by the same rules as on a device. */
export async function findItemsByScan(db, text) {
  const scanEvent = {source: 'manual', value: text};
  const {value, fields, gtins} = parseScan(scanEvent);
  const [candidates] = await db.raw(
    `SELECT id AS itemId, 0 AS isLot FROM items WHERE barcode IN (:barcodes)
     UNION ALL SELECT itemId, 0 FROM item_barcodes WHERE barcode IN (:barcodes)
     UNION ALL SELECT id, 0 FROM items WHERE rfidEpc = :key
     UNION ALL SELECT id, 0 FROM items WHERE skuKey = :key
     UNION ALL SELECT itemId, 1 FROM lots WHERE lotOrSerial = :value`,
    {
      value,
      key: foldCase(value),
      barcodes: [value, ...gtins.flatMap(listGtinForms)],
    },
  );
  const items = await itemRepository.findByIds(
    db,
    [...candidates, fields].flatMap(({itemId}) => itemId ?? []),
  );
  const lots = candidates
    .filter(({isLot}) => Number(isLot))
    .map(({itemId}) => ({itemId, lotOrSerial: value}))
    .map(lot => ({...lot, id: getLotId(lot)}));
  const resolution = resolveScan(RecordStore.from({items, lots}), scanEvent);
  return (resolution.matches ?? [resolution]).flatMap(
    match => match.item ?? [],
  );
}
