import {groupBy} from 'es-toolkit';
import {
  addDecimals,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';

// A flow is `{category, refType, refId, qtyChange}`: the net change in the company's stock of one lot
// through the unreversed ledger entries of one category and reference.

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

const TOTAL_NAMES_BY_CATEGORY = {
  purchase: 'qtyReceived',
  production: 'qtyProduced',
  opening: 'qtyAdjusted',
  adjustment: 'qtyAdjusted',
  count: 'qtyAdjusted',
  consumption: 'qtyConsumed',
  sale: 'qtyShipped',
  warranty: 'qtyShipped',
  paidRepair: 'qtyShipped',
  customerReturn: 'qtyReturnedByCustomers',
  supplierReturn: 'qtyReturnedToSuppliers',
};

const ZERO_TOTALS = Object.fromEntries(
  Object.keys(RECONCILIATION_SIGNS).map(name => [name, 0]),
);

/** Returns the totals of `flows`. Components returned from a work order reduce `qtyConsumed`. */
export function sumFlows(flows) {
  const totals = {...ZERO_TOTALS};
  for (const {category, qtyChange} of flows) {
    const name = TOTAL_NAMES_BY_CATEGORY[category];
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
