import {dateField, idField, timestampField} from '@aisleworks/domain/fields.js';
import {keyBy, pick, uniq} from 'es-toolkit';
import {z} from 'zod';
import {fetchPage} from '../../records/paging.js';
import {createUserNameLookup, selectColumns} from '../../records/rows.js';
import {findTransactions} from '../ledger/transactions.js';
import {rentalCheckoutRepository} from '../rentals/repository.js';

/** `type` is a transaction type when the entry has a `txnId`, and an event type otherwise. */
export const lotHistoryEntrySchema = z.looseObject({
  id: z.string(),
  type: z.string(),
  txnId: idField.nullable(),
  createdAt: timestampField,
  userName: z.string(),
  fromBinCode: z.string().nullable(),
  toBinCode: z.string().nullable(),
  qty: z.number().nullable(),
  reason: z.string().nullish(),
  conditionNote: z.string().nullish(),
  customerName: z.string().optional(),
  dueDate: dateField.optional(),
});

const HISTORY_VIEW = {
  table: 'history',
  columns: ['source', 'id', 'type', 'txnId', 'qty', 'details', 'createdAt'],
  lookups: {
    fromBinCode: ['fromBinId', 'bins', 'code'],
    toBinCode: ['toBinId', 'bins', 'code'],
    userName: createUserNameLookup('userId'),
  },
};

const HISTORY_SQL = `(
  SELECT 'entry' AS source, id, type, txnId, fromBinId, toBinId, qty, NULL AS details, userId, createdAt, postedAt
  FROM ledger_entries WHERE itemId = :itemId AND lotOrSerial = :lotOrSerial
  UNION ALL
  SELECT 'event', id, type, NULL, NULL, NULL, NULL, details, userId, createdAt, createdAt
  FROM lot_events WHERE itemId = :itemId AND lotOrSerial = :lotOrSerial
) AS history`;

const HISTORY_ORDER = {
  columns: ['history.postedAt', 'history.source', 'history.id'],
  direction: 'desc',
};

function getTransactionDetails({payload}, checkout, {itemId, lotOrSerial}) {
  const line = payload.lines?.find(
    other => other.itemId === itemId && other.lotOrSerial === lotOrSerial,
  );
  return {
    reason: payload.reason,
    conditionNote: line?.conditionNote ?? payload.conditionNote,
    needsRepair: line?.needsRepair ?? payload.needsRepair,
    ...pick(checkout ?? {}, ['customerName', 'rentalType', 'dueDate', 'note']),
  };
}

/** Lists the movements and events of `{itemId, lotOrSerial}` together, newest first. */
export async function listLotHistory(db, stock, pageQuery) {
  const query = selectColumns(db, HISTORY_VIEW).fromRaw(HISTORY_SQL, stock);
  const page = await fetchPage(query, HISTORY_ORDER, pageQuery);
  const txnIds = uniq(page.data.flatMap(row => row.txnId ?? []));
  const indexById = records => keyBy(records, record => record.id);
  const transactionsById = indexById(await findTransactions(db, txnIds));
  const checkoutsById = indexById(
    await rentalCheckoutRepository.findByIds(db, txnIds),
  );
  const data = page.data.map(({source, id, details, ...entry}) => ({
    id: `${source}-${id}`,
    ...entry,
    ...(entry.txnId
      ? getTransactionDetails(
          transactionsById[entry.txnId],
          checkoutsById[entry.txnId],
          stock,
        )
      : JSON.parse(details)),
  }));
  return {...page, data};
}
