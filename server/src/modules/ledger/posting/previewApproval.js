import {getBalanceId} from '@aisleworks/domain/common/codes.js';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {idField} from '@aisleworks/domain/common/fields.js';
import {getBalanceQty} from '@aisleworks/domain/ledger/availability.js';
import {
  findFormerBinId,
  followPallet,
  getBalanceQtyAt,
  getSideKey,
} from '@aisleworks/domain/ledger/balanceHistory.js';
import {getEntryCost} from '@aisleworks/domain/ledger/entries.js';
import {listBinKeys} from '@aisleworks/domain/ledger/observations.js';
import {listPalletCodes} from '@aisleworks/domain/ledger/pallets.js';
import {
  evaluateStockTransaction,
  parseStockTransaction,
} from '@aisleworks/domain/transactions.js';
import {groupBy, sortBy} from 'es-toolkit';
import {z} from 'zod';
import {getTimedPayload, lockUndecidedTransaction} from './approvals.js';
import {loadPostingState} from './loadPostingState.js';

export const approvalPreviewSchema = z.object({
  lines: z.array(
    z.object({
      itemId: idField,
      sku: z.string(),
      itemName: z.string(),
      lotOrSerial: z.string().nullable(),
      binId: idField,
      binCode: z.string(),
      palletCode: z.string().nullable(),
      recordedQty: z.number(),
      qtyChange: z.number(),
      currentQty: z.number(),
      valueChange: z.number().optional(),
    }),
  ),
  valueChange: z.number().optional(),
  refusal: z.looseObject({error: z.string(), code: z.string()}).nullable(),
});

/** Sums `entries` per lot and location. A line without a pallet covers the pallets that no line names. */
function describeEntries(state, transaction, {entries, occurredAt}) {
  const palletCodes = listPalletCodes(transaction.lines ?? []);
  const isNamedPallet = key => palletCodes.includes(key.palletCode);
  function getLineKey(entry) {
    const key = getSideKey(entry, entry.toBinId ? 'to' : 'from');
    key.binId =
      state.get('bins', findFormerBinId(state, key, occurredAt))?.id ??
      key.binId;
    return isNamedPallet(key) ? key : {...key, palletCode: null};
  }
  return Object.values(
    groupBy(entries, entry => getBalanceId(getLineKey(entry))),
  ).map(group => {
    const lineKey = getLineKey(group[0]);
    const keys = lineKey.palletCode
      ? [lineKey]
      : listBinKeys(state, lineKey).filter(key => !isNamedPallet(key));
    const {sku, name} = state.get('items', lineKey.itemId);
    return {
      ...lineKey,
      sku,
      itemName: name,
      binCode: state.get('bins', lineKey.binId).code,
      recordedQty: sumDecimals(keys, key =>
        getBalanceQtyAt(state, key, occurredAt),
      ),
      qtyChange: sumDecimals(group, entry =>
        entry.toBinId ? entry.qty : -entry.qty,
      ),
      currentQty: sumDecimals(keys, key =>
        getBalanceQty(state, followPallet(state, key, occurredAt)),
      ),
      valueChange: sumDecimals(group, getEntryCost),
    };
  });
}

/**
 * Returns what approving the transaction `id` would post now, largest value first, or the `refusal` that
 * it would get. `recordedQty` is the balance at the transaction's time. Nothing is written.
 */
export async function previewApproval(trx, user, id) {
  const transaction = parseStockTransaction({
    ...getTimedPayload(await lockUndecidedTransaction(trx, user, id)),
    overReceiptConfirmed: true,
  });
  const state = await loadPostingState(trx, [transaction]);
  const {
    error,
    entries = [],
    occurredAt,
  } = evaluateStockTransaction(state, transaction, {
    // The result does not depend on who may approve it.
    user: {...user, role: 'manager'},
    now: new Date().toISOString(),
    hasHistory: true,
    isQueued: true,
    isApproved: true,
  });
  const lines = describeEntries(state, transaction, {
    entries: entries.filter(entry => entry.qty > 0),
    occurredAt,
  });
  return {
    lines: sortBy(lines, [line => -Math.abs(line.valueChange)]),
    valueChange: sumDecimals(lines, line => line.valueChange),
    refusal: error?.toJSON() ?? null,
  };
}
