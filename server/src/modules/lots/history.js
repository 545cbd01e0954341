import {
  dateField,
  idField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {createUserNameLookup} from '@aisleworks/domain/common/users.js';
import {keyBy, pick, uniq} from 'es-toolkit';
import {z} from 'zod';
import {fetchPage} from '../../records/paging.js';
import {selectColumns} from '../../records/rows.js';
import {selectLotEntries} from '../ledger/queries/subqueries.js';
import {findTransactions} from '../ledger/queries/transactions.js';
import {customerRepository} from '../partners/repository.js';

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
  SELECT 'entry' AS source, id, type, txnId, fromBinId, toBinId, qty, NULL AS details, userId, occurredAt AS createdAt
  FROM :entries AS entries
  UNION ALL
  SELECT 'event', id, type, NULL, NULL, NULL, NULL, details, userId, createdAt
  FROM lot_events WHERE itemId = :itemId AND lotOrSerial = :lotOrSerial
) AS history`;

const HISTORY_ORDER = {
  columns: ['history.createdAt', 'history.source', 'history.id'],
  direction: 'desc',
};

function getTransactionDetails(
  {payload},
  customersById,
  {itemId, lotOrSerial},
) {
  const line = payload.lines?.find(
    other => other.itemId === itemId && other.lotOrSerial === lotOrSerial,
  );
  return {
    reason: payload.reason,
    conditionNote: line?.conditionNote ?? payload.conditionNote,
    needsRepair: line?.needsRepair ?? payload.needsRepair,
    customerName: customersById[payload.customerId]?.name,
    ...pick(payload, ['rentalType', 'dueDate', 'note']),
  };
}

/** Lists the movements and events of `{itemId, lotOrSerial}` together, newest first. */
export async function listLotHistory(db, stock, pageQuery) {
  const query = selectColumns(db, HISTORY_VIEW).fromRaw(HISTORY_SQL, {
    ...stock,
    entries: selectLotEntries(db, stock),
  });
  const page = await fetchPage(query, HISTORY_ORDER, pageQuery);
  const txnIds = uniq(page.data.flatMap(row => row.txnId ?? []));
  const indexById = records => keyBy(records, record => record.id);
  const transactionsById = indexById(await findTransactions(db, txnIds));
  const customersById = indexById(
    await customerRepository.findByIds(
      db,
      Object.values(transactionsById).flatMap(
        ({payload}) => payload.customerId ?? [],
      ),
    ),
  );
  const data = page.data.map(({source, id, details, ...entry}) => ({
    id: `${source}-${id}`,
    ...entry,
    ...(entry.txnId
      ? getTransactionDetails(
          transactionsById[entry.txnId],
          customersById,
          stock,
        )
      : JSON.parse(details)),
  }));
  return {...page, data};
}
