import {groupBy} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {
  addDecimals,
  getRemainder,
  prorateDecimal,
  sumDecimals,
} from '../../common/decimal.js';
import {describeStock} from '../../ledger/errors.js';
import {getRequiredQty} from './boms.js';
import {createProductionError} from './errors.js';
import {OPEN_WORK_ORDER_STATUSES, updateProgress} from './workOrders.js';

/**
 * The issued stock and the costs of the work order that a transaction refers to, while its handler
 * runs. `order.issues` has one entry per item and lot, net of returns. Replicas omit all costs.
 */
export default class WorkInProgress {
  constructor(posting, transaction, statuses = OPEN_WORK_ORDER_STATUSES) {
    this.posting = posting;
    this.order = {
      issuedCost: 0,
      outputCost: 0,
      ...posting.getOrder(transaction, statuses),
    };
    this.issuesByLotId = new Map(
      this.order.issues.map(issue => [
        getLotId(issue),
        {issuedCost: 0, ...issue},
      ]),
    );
  }

  /** The issued cost that no output carries yet. */
  get unabsorbedCost() {
    return getRemainder(this.order.issuedCost, this.order.outputCost);
  }

  addIssue({itemId, lotOrSerial, fromBinId, qty}, cost) {
    const lotId = getLotId({itemId, lotOrSerial});
    const issue = this.issuesByLotId.get(lotId) ?? {
      itemId,
      lotOrSerial,
      fromBinId,
      qty: 0,
      issuedCost: 0,
    };
    issue.qty = addDecimals(issue.qty, qty);
    issue.issuedCost = addDecimals(issue.issuedCost, cost);
    this.issuesByLotId.set(lotId, issue);
    this.order.issuedCost = addDecimals(this.order.issuedCost, cost);
  }

  /** Applies a ledger entry that puts issued stock back. */
  removeIssue(entry, cost) {
    this.getIssue(entry);
    this.addIssue({...entry, qty: -entry.qty}, -cost);
  }

  /** Returns the issue of the stock's item and lot, which must cover `stock.qty`. */
  getIssue(stock) {
    const issue = this.issuesByLotId.get(getLotId(stock));
    if (!issue || issue.qty < stock.qty) {
      throw createProductionError(issue ? 'EXCEEDS_ISSUED' : 'NOT_ISSUED', {
        ...describeStock(this.posting.getItem(stock.itemId), stock.lotOrSerial),
        availableQty: issue?.qty,
        number: this.order.number,
      });
    }
    return issue;
  }

  /** Returns the cost at which `stock` was issued, less any part that output already carries. */
  getReturnCost(stock) {
    const issue = this.getIssue(stock);
    const cost = prorateDecimal(issue.issuedCost, stock.qty, issue.qty);
    return Math.max(0, Math.min(cost, this.unabsorbedCost));
  }

  /** Returns the cost of the issued components that a partial output of `qty` uses, by the BOM. */
  getPartialOutputCost(qty) {
    const {components, qtyCompleted, outputCost} = this.order;
    const totalQty = addDecimals(qtyCompleted, qty);
    const issuesByItemId = groupBy(
      [...this.issuesByLotId.values()],
      issue => issue.itemId,
    );
    const usedCost = sumDecimals(components, ({itemId, qtyPer, qtyIssued}) =>
      prorateDecimal(
        sumDecimals(issuesByItemId[itemId] ?? [], issue => issue.issuedCost),
        Math.min(qtyIssued, getRequiredQty(qtyPer, totalQty)),
        qtyIssued,
      ),
    );
    return Math.min(getRemainder(usedCost, outputCost), this.unabsorbedCost);
  }

  addOutput(qty, cost) {
    this.order.qtyCompleted = addDecimals(this.order.qtyCompleted, qty);
    this.order.outputCost = addDecimals(this.order.outputCost, cost);
  }

  /** Writes the order to the posting and returns it. */
  saveOrder(changes) {
    const issues = [...this.issuesByLotId.values()].filter(({qty}) => qty > 0);
    const order = {...updateProgress({...this.order, issues}), ...changes};
    this.posting.state.put('workOrders', order);
    return order;
  }
}
