import {groupBy} from 'es-toolkit';
import {addDecimals, subtractDecimals, sumDecimals} from '../decimal.js';

// A flow is `{type, refType, refId, qtyChange}`: the net change in the company's stock of one lot
// through the unreversed ledger entries of one type and reference.

/** The totals of a reconciliation, each with its sign in the quantity on hand. */
export const RECONCILIATION_SIGNS = {
  qtyReceived: 1,
  qtyProduced: 1,
  qtyAdjusted: 1,
  qtyConsumed: -1,
  qtyShipped: -1,
  qtyReturnedByCustomers: 1,
  qtyReturnedToSuppliers: -1,
};

const TOTAL_NAMES = {
  receipt: 'qtyReceived',
  output: 'qtyProduced',
  adjust: 'qtyAdjusted',
  count: 'qtyAdjusted',
  issue: 'qtyConsumed',
  shipment: 'qtyShipped',
};

const RETURN_TOTAL_NAMES = {
  workOrder: 'qtyConsumed',
  salesOrder: 'qtyReturnedByCustomers',
  purchaseOrder: 'qtyReturnedToSuppliers',
};

const ZERO_TOTALS = Object.fromEntries(
  Object.keys(RECONCILIATION_SIGNS).map(name => [name, 0]),
);

/** Returns the totals of `flows`. Components returned from a work order reduce `qtyConsumed`. */
export function sumFlows(flows) {
  const totals = {...ZERO_TOTALS};
  for (const {type, refType, qtyChange} of flows) {
    const name =
      type === 'return' ? RETURN_TOTAL_NAMES[refType] : TOTAL_NAMES[type];
    if (name) {
      totals[name] = addDecimals(
        totals[name],
        RECONCILIATION_SIGNS[name] * qtyChange,
      );
    }
  }
  return totals;
}

/** Returns `{refId, ...totals}` for each order of `refType` in `flows`. */
export function sumFlowsByOrder(flows, refType) {
  const flowsByRefId = groupBy(
    flows.filter(flow => flow.refType === refType),
    flow => flow.refId,
  );
  return Object.entries(flowsByRefId).map(([refId, orderFlows]) => ({
    refId,
    ...sumFlows(orderFlows),
  }));
}

/** Compares a lot's `flows` with its `balances`. `qtyUnaccounted` is 0 when they agree. */
export function reconcileLot(flows, balances) {
  const totals = sumFlows(flows);
  const qtyOnHand = sumDecimals(balances);
  const expectedQty = sumDecimals(
    Object.entries(RECONCILIATION_SIGNS),
    ([name, sign]) => sign * totals[name],
  );
  return {
    ...totals,
    qtyOnHand,
    qtyUnaccounted: subtractDecimals(expectedQty, qtyOnHand),
  };
}
