import {foldCase} from '@aisleworks/domain/codes.js';
import {resolveScan} from '@aisleworks/domain/scanning/resolveScan.js';
import RecordStore from '@aisleworks/domain/state/RecordStore.js';
import {findLots} from '../ledger/balances.js';
import {itemRepository} from './repository.js';

/** Returns the items that the scanned `value` resolves to, by the same rules as on a device. */
export async function findItemsByScan(db, value) {
  const lots = await findLots(db, query => query.where({lotOrSerial: value}));
  const [rows] = await db.raw(
    `SELECT id FROM items WHERE barcode = :value OR rfidEpc = :key OR skuKey = :key
     UNION SELECT itemId FROM item_barcodes WHERE barcode = :value`,
    {value, key: foldCase(value)},
  );
  const items = await itemRepository.findByIds(db, [
    ...rows.map(row => row.id),
    ...lots.map(lot => lot.itemId),
  ]);
  const resolution = resolveScan(RecordStore.from({items, lots}), {value});
  return (resolution.matches ?? [resolution]).flatMap(
    match => match.item ?? [],
  );
}
