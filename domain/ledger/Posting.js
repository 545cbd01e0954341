import {getBalanceId} from '../common/codes.js';
import {getDateInZone} from '../common/dates.js';
import {addDecimals} from '../common/decimal.js';
import {assertStatus, createError} from '../common/errors.js';
import {MAX_DECIMAL_SUM} from '../common/limits.js';
import {ORDER_COLLECTIONS} from '../common/orderKinds.js';
import {resolveWarehouseId} from '../common/roles.js';
import {
  assertStockUnrestricted,
  getBalanceQty,
  isFleetUnit,
} from './availability.js';
import {assertManualBin, getSystemBin, PICKABLE_BIN_KINDS} from './bins.js';
import {buildException} from './buildException.js';
import {createStockError, describeStock} from './errors.js';
import {
  assertSerialNotInStock,
  assertTracking,
  registerLot,
} from './tracking.js';
import {getAverageCost, getValuation, valueMovement} from './valuation.js';

/** An older device time is taken for a wrong clock, and no longer decides whether a lot had expired. */
const MAX_DEVICE_TIME_AGE_MS = 7 * 24 * 3_600_000;

/**
 * The effects of one transaction while its handler runs. `state` is an overlay, so a handler sees
 * its own writes, and a thrown DomainError leaves the caller's state untouched.
 */
export default class Posting {
  entries = [];

  /** Set by a handler whose transaction must wait for a manager instead of posting. */
  needsApproval = false;

  constructor(state, transaction, {user, now, category}) {
    this.state = state.createOverlay();
    this.transaction = transaction;
    this.user = user;
    this.category = category;
    const ageMs = Date.parse(now) - Date.parse(transaction.createdAt);
    this.occurredAt =
      ageMs > 0 && ageMs <= MAX_DEVICE_TIME_AGE_MS
        ? new Date(transaction.createdAt).toISOString()
        : now;
    this.warehouse = this.getRecord(
      'warehouses',
      resolveWarehouseId(user, transaction.warehouseId),
      'warehouse',
    );
  }

  /** The date on which the work was done, which for offline work precedes the date of posting. */
  get today() {
    return getDateInZone(this.occurredAt, this.warehouse.timeZone);
  }

  /** Records that a manager must look at this transaction. `subject` may have `itemId`, `lotOrSerial` and `details`. */
  raiseException(kind, subject) {
    this.state.put(
      'stockExceptions',
      buildException(
        kind,
        {...this.transaction, warehouseId: this.warehouse.id},
        {userId: this.user.id, ...subject},
      ),
    );
  }

  getRecord(collection, id, label) {
    const record = this.state.get(collection, id);
    if (!record) {
      throw createError('UNKNOWN_REFERENCE', {label, id});
    }
    return record;
  }

  getWarehouseRecord(collection, id, label) {
    const record = this.getRecord(collection, id, label);
    if (
      resolveWarehouseId(this.user, record.warehouseId) !== this.warehouse.id
    ) {
      throw createError('UNKNOWN_REFERENCE', {
        label: `${label} in ${this.warehouse.name}`,
        id,
      });
    }
    return record;
  }

  getItem(itemId) {
    return this.getRecord('items', itemId, 'item');
  }

  /** Returns the order that the transaction refers to, which must have one of `statuses`. */
  getOrder({refType, refId}, statuses) {
    const order = this.getWarehouseRecord(
      ORDER_COLLECTIONS[refType],
      refId,
      'order',
    );
    assertStatus(order, statuses);
    return order;
  }

  getBin(binId) {
    return this.getWarehouseRecord('bins', binId, 'bin');
  }

  getSystemBin(kind) {
    return getSystemBin(this.state, this.warehouse.id, kind);
  }

  assertManualBin(binId) {
    assertManualBin(this.getBin(binId));
  }

  /** Checks that a line takes unrestricted stock from a bin that can be picked from. */
  assertPickable(line) {
    const bin = this.getBin(line.fromBinId);
    if (!PICKABLE_BIN_KINDS.includes(bin.kind)) {
      throw createStockError('BIN_NOT_PICKABLE', {binCode: bin.code});
    }
    this.assertUnrestricted(line);
  }

  assertUnrestricted(stock) {
    if (stock.lotOrSerial) {
      assertStockUnrestricted(this.state, stock, this.today);
    }
  }

  /**
   * Moves stock and returns the ledger entry. Without `fromBinId` the stock enters the company;
   * without `toBinId` it leaves. Optional: `fromPalletCode`, `toPalletCode`, `category`, `expiryDate`,
   * `refLineId`, and `unitCost` or `totalCost`.
   */
  moveStock(movement) {
    const {
      itemId,
      qty,
      fromBinId = null,
      fromPalletCode = null,
      toBinId = null,
      toPalletCode = null,
      category = this.category,
      lotOrSerial = null,
      refLineId = null,
    } = movement;
    const item = this.getItem(itemId);
    assertTracking(item, movement);
    if (fromBinId) {
      this.changeBalance(
        {itemId, lotOrSerial, binId: fromBinId, palletCode: fromPalletCode},
        -qty,
      );
    } else if (item.tracking === 'serial') {
      assertSerialNotInStock(this.state, item, lotOrSerial, this.warehouse.id);
    }
    if (toBinId) {
      this.changeBalance(
        {itemId, lotOrSerial, binId: toBinId, palletCode: toPalletCode},
        qty,
      );
    } else if (isFleetUnit(this.state, movement)) {
      throw createStockError('FLEET_UNIT', describeStock(item, lotOrSerial));
    }
    if (lotOrSerial) {
      registerLot(this.state, movement);
    }
    const entry = {
      category,
      itemId,
      lotOrSerial,
      fromWarehouseId: fromBinId && this.getBin(fromBinId).warehouseId,
      fromBinId,
      fromPalletCode,
      toWarehouseId: toBinId && this.getBin(toBinId).warehouseId,
      toBinId,
      toPalletCode,
      qty,
      refLineId,
      ...this.applyCost(item, movement),
    };
    this.entries.push(entry);
    return entry;
  }

  changeBalance(key, qtyChange) {
    const bin = this.getBin(key.binId);
    if (bin.deleted) {
      throw createError('DELETED_REFERENCE', {name: bin.code});
    }

    const availableQty = getBalanceQty(this.state, key);
    const qty = addDecimals(availableQty, qtyChange);
    if (qty < 0) {
      throw createStockError(
        availableQty > 0 ? 'INSUFFICIENT_STOCK' : 'NOT_IN_BIN',
        {
          ...describeStock(this.getItem(key.itemId), key.lotOrSerial),
          binCode: bin.code,
          availableQty,
        },
      );
    }
    const id = getBalanceId(key);
    if (qty === 0) {
      this.state.delete('balances', id);
    } else {
      this.state.put('balances', {id, ...key, qty});
    }
  }

  applyCost(item, movement) {
    const currentValuation = getValuation(this.state, item.id);
    if (movement.fromBinId && movement.toBinId) {
      return {unitCost: getAverageCost(currentValuation, item), valueChange: 0};
    }
    const {valuation, unitCost, valueChange} = valueMovement(
      currentValuation,
      item,
      movement,
    );
    if (
      Math.max(valuation.qty, valuation.stockValue, unitCost) > MAX_DECIMAL_SUM
    ) {
      throw createStockError('STOCK_LIMIT', {
        sku: item.sku,
        limit: MAX_DECIMAL_SUM,
      });
    }
    this.state.put('valuations', valuation);
    return {unitCost, valueChange};
  }
}
