import {groupBy} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {
  addDecimals,
  getRemainder,
  prorateDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {createStatusError} from '../../common/errors.js';
import {changeStockValue, getEntryCost} from '../../ledger/entries.js';
import {describeStock} from '../../ledger/errors.js';
import {putReservingOrder} from '../../ledger/reservations.js';
import {getValuation} from '../../ledger/valuation.js';
import {getRequiredQty} from './boms.js';
import {createProductionError} from './errors.js';
import {addScrap} from './scrap.js';
import {
  buildComponents,
  OPEN_WORK_ORDER_STATUSES,
  updateProgress,
  workOrderRecord,
} from './workOrders.js';

/** Late work releases an order again that had been returned to draft. */
function getReleaseFields(state, order) {
  const bom = state
    .list('bomRevisions')
    .find(({itemId}) => itemId === order.itemId);
  if (!bom) {
    throw createStatusError(order);
  }
  return {
    bomRevisionId: bom.id,
    revision: bom.revision,
    components: buildComponents(bom.lines, order.qtyPlanned),
  };
}

/** The `listImpliedLines` of a transaction that can change the value of the order's output. */
export function listProductLines(state, {refId}) {
  const order = state.get('workOrders', refId);
  return order ? [{itemId: order.itemId}] : [];
}

/**
 * The issued stock and the costs of the work order that a transaction refers to, while its handler
 * runs. `order.issues` has one entry per item and lot, net of returns. Replicas omit all costs.
 */
export default class WorkInProgress {
  constructor(posting, transaction, statuses) {
    this.posting = posting;
    const order = statuses
      ? posting.getOrder(transaction, statuses)
      : posting.getOrder(transaction, OPEN_WORK_ORDER_STATUSES, [
          'draft',
          'completed',
        ]);
    /** Late work leaves a completed order completed, while a reversal reopens it. */
    this.staysCompleted = !statuses && order.status === 'completed';
    this.order = {
      issuedCost: 0,
      outputCost: 0,
      scrapLines: [],
      ...order,
      ...(order.status === 'draft' && getReleaseFields(posting.state, order)),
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

  /** Returns the cost at which `stock` was issued. */
  getReturnCost(stock) {
    const issue = this.getIssue(stock);
    return prorateDecimal(issue.issuedCost, stock.qty, issue.qty);
  }

  /** Returns the cost of the issued components that a partial output of `qty` uses, by the BOM. */
  getPartialOutputCost(qty) {
    const {components, qtyCompleted, outputCost} = this.order;
    const totalQty = addDecimals(qtyCompleted, qty);
    const issuesByItemId = groupBy(
      [...this.issuesByLotId.values()],
      issue => issue.itemId,
    );
    const usedCost = sumDecimals(components, ({itemId, qtyPer}) => {
      const issues = issuesByItemId[itemId] ?? [];
      const qtyIssued = sumDecimals(issues);
      return prorateDecimal(
        sumDecimals(issues, issue => issue.issuedCost),
        Math.min(qtyIssued, getRequiredQty(qtyPer, totalQty)),
        qtyIssued,
      );
    });
    return Math.min(getRemainder(usedCost, outputCost), this.unabsorbedCost);
  }

  addOutput(qty, cost) {
    this.order.qtyCompleted = addDecimals(this.order.qtyCompleted, qty);
    this.order.outputCost = addDecimals(this.order.outputCost, cost);
  }

  addScrap(scrapLines = []) {
    this.order = addScrap(
      this.order,
      scrapLines.map(line => ({
        ...line,
        sku: this.posting.getItem(line.itemId).sku,
      })),
    );
  }

  /** Gives the output exactly the issued cost. The share of output that has left stock is a price variance. */
  settleOutputCost() {
    const {itemId, qtyCompleted, issuedCost, outputCost} = this.order;
    const costChange = subtractDecimals(issuedCost, outputCost);
    if (costChange !== 0 && qtyCompleted > 0) {
      const valueChange = prorateDecimal(
        costChange,
        Math.min(getValuation(this.posting.state, itemId).qty, qtyCompleted),
        qtyCompleted,
      );
      changeStockValue(this.posting, {
        itemId,
        category: 'production',
        valueChange,
        priceVariance: subtractDecimals(costChange, valueChange),
      });
      this.addOutput(0, costChange);
    }
  }

  /** Undoes the issues and the output of the reversed `entries`. */
  reverseEntries(entries) {
    for (const entry of entries) {
      if (entry.category === 'production') {
        this.addOutput(-entry.qty, -getEntryCost(entry));
      } else {
        this.removeIssue(entry, -getEntryCost(entry));
      }
    }
  }

  /** Writes the order to the posting and returns it. */
  saveOrder({completesOrder} = {}) {
    const isCompleted = completesOrder || this.staysCompleted;
    if (isCompleted || this.order.outputCost > this.order.issuedCost) {
      this.settleOutputCost();
    }
    const issues = [...this.issuesByLotId.values()].filter(({qty}) => qty > 0);
    const order = {
      ...updateProgress({...this.order, issues}),
      ...(isCompleted && {status: 'completed'}),
    };
    putReservingOrder(this.posting.state, workOrderRecord, order);
    return order;
  }
}
