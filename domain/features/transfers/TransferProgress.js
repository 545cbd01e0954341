import {pick} from 'es-toolkit';
import {addDecimals, sumDecimals} from '../../common/decimal.js';
import {resolveWarehouseId} from '../../common/roles.js';
import {TRANSIT_BIN} from '../../ledger/bins.js';
import {getEntryCost} from '../../ledger/entries.js';
import {copyOrder} from '../../ledger/lines.js';
import {putReservingOrder} from '../../ledger/reservations.js';
import {createTransferError} from './errors.js';
import {
  getSentStockKey,
  transferOrderRecord,
  updateTransferProgress,
} from './transferOrders.js';

const QTY_FIELDS = [
  'qtyInTransit',
  'qtyReceived',
  'qtyReturned',
  'qtyWrittenOff',
];

const EMPTY_TOTALS = Object.fromEntries(
  [...QTY_FIELDS, 'qtySent', 'writtenOffCost'].map(field => [field, 0]),
);

/** Keeps a transfer order's `sentStock` equal to its ledger entries during one posting. */
export default class TransferProgress {
  /** `warehouseField` names the end of the transfer at which the transaction must be posted. */
  constructor(posting, {refId}, warehouseField) {
    const order = posting.getRecord('transferOrders', refId, 'order');
    if (
      resolveWarehouseId(posting.user, order[warehouseField]) !==
      posting.warehouse.id
    ) {
      throw createTransferError(
        warehouseField === 'warehouseId'
          ? 'NOT_AT_SOURCE'
          : 'NOT_AT_DESTINATION',
        pick(order, ['number', 'warehouseName', 'toWarehouseName']),
      );
    }
    this.posting = posting;
    this.order = copyOrder(order);
    this.stockByKey = new Map(
      order.sentStock.map(stock => [getSentStockKey(stock), stock]),
    );
  }

  moveStock(movement) {
    this.applyEntry(this.posting.moveStock(movement), 1);
  }

  changeStock({itemId, lotOrSerial}, palletCode, changes) {
    const key = getSentStockKey({itemId, lotOrSerial, palletCode});
    const stock = {
      ...EMPTY_TOTALS,
      itemId,
      lotOrSerial,
      palletCode,
      ...this.stockByKey.get(key),
    };
    for (const [field, change] of Object.entries(changes)) {
      stock[field] = addDecimals(stock[field], change);
    }
    stock.qtySent = sumDecimals(QTY_FIELDS, field => stock[field]);
    this.stockByKey.set(key, stock);
  }

  /** Adds a ledger entry to `sentStock` or, with a `sign` of -1, removes it. Written-off stock is on no pallet. */
  applyEntry(entry, sign) {
    const {fromBinId, fromPalletCode, toBinId, toPalletCode, toWarehouseId} =
      entry;
    const qty = sign * entry.qty;
    if (fromBinId === TRANSIT_BIN.id) {
      this.changeStock(entry, fromPalletCode, {qtyInTransit: -qty});
    }
    if (toBinId === TRANSIT_BIN.id) {
      this.changeStock(entry, toPalletCode, {qtyInTransit: qty});
    }
    if (toWarehouseId) {
      const field =
        toWarehouseId === this.order.toWarehouseId
          ? 'qtyReceived'
          : 'qtyReturned';
      this.changeStock(entry, fromPalletCode, {[field]: qty});
    }
    if (!fromBinId || !toBinId) {
      this.changeStock(entry, null, {
        qtyWrittenOff: toBinId ? -qty : qty,
        writtenOffCost: -sign * getEntryCost(entry),
      });
    }
  }

  saveOrder() {
    const stocks = [...this.stockByKey.values()];
    if (stocks.some(stock => QTY_FIELDS.some(field => stock[field] < 0))) {
      throw createTransferError('TRANSFER_STOCK_SETTLED');
    }
    const sentStock = stocks.filter(stock => stock.qtySent > 0);
    putReservingOrder(
      this.posting.state,
      transferOrderRecord,
      updateTransferProgress({...this.order, sentStock}),
    );
  }
}
