import {getLotId} from '../common/codes.js';
import {getDateInZone} from '../common/dates.js';
import {
  assertStatus,
  createError,
  createStatusError,
} from '../common/errors.js';
import {ORDER_COLLECTIONS} from '../common/orderKinds.js';
import {resolveWarehouseId} from '../common/roles.js';
import {
  createReservedError,
  createRestrictionError,
  getAvailability,
  getLotRestriction,
  getStockRestriction,
  isFleetUnit,
} from './availability.js';
import {
  assertManualBin,
  getSystemBin,
  PICKABLE_BIN_KINDS,
  TRANSIT_BIN,
} from './bins.js';
import {buildException} from './buildException.js';
import {getEffectiveTime, getReplicaPosition} from './effectiveTime.js';
import {createStockError} from './errors.js';
import {sumQtyBy} from './lines.js';
import {moveStock} from './moveStock.js';
import {getReservationId} from './reservations.js';

/**
 * The effects of one transaction while its handler runs. `state` is an overlay, so a handler sees
 * its own writes, and a thrown DomainError leaves the caller's state untouched.
 */
export default class Posting {
  entries = [];
  /** Entries that correct the variance of a count which already included a movement, each with its `countTxnId`. */
  countCorrections = [];
  /** `[{error, collection, id}]`: the refusals that were waived because that record may have changed since. */
  waivedRefusals = [];

  /** Set by a handler whose transaction must wait for a manager instead of posting. */
  needsApproval = false;
  /** The `details` of the approval exception. */
  approvalDetails = null;

  constructor(
    state,
    transaction,
    {user, now, category, hasHistory, isQueued, isApproved},
  ) {
    this.state = state.createOverlay();
    this.transaction = transaction;
    this.user = user;
    this.category = category;
    this.now = now;
    this.hasHistory = hasHistory;
    this.isApproved = isApproved;
    this.position = getReplicaPosition(transaction, user);
    this.mayBeLate = Boolean(isQueued && this.position);
    this.occurredAt = getEffectiveTime(
      transaction.createdAt,
      this.position,
      now,
    );
    this.warehouse = this.getRecord(
      'warehouses',
      resolveWarehouseId(user, transaction.warehouseId),
      'warehouse',
    );
  }

  /** The date that decides expiry: that of the work, when a device checked it at the time. */
  get today() {
    return getDateInZone(
      this.position ? this.occurredAt : this.now,
      this.warehouse.timeZone,
    );
  }

  /**
   * Throws `error`, which a decision on the record `{collection, id}` causes, unless the work was queued
   * before its device could know. The goods have then moved, so it posts and managers get an exception
   * with `message`.
   */
  refuseUnlessLate(
    error,
    {collection, id, itemId, lotOrSerial, message = error.message},
  ) {
    if (this.isApproved) {
      return;
    }
    if (!this.mayBeLate) {
      throw error;
    }
    this.waivedRefusals.push({error, collection, id});
    const subject = {
      itemId,
      lotOrSerial,
      details: {code: error.code, error: message},
    };
    const openException = this.state
      .find('stockExceptions', 'refId', this.transaction.refId)
      .find(
        other =>
          other.details?.code === error.code &&
          (other.itemId ?? null) === (itemId ?? null) &&
          (other.lotOrSerial ?? null) === (lotOrSerial ?? null),
      );
    if (openException) {
      this.state.put('stockExceptions', {
        ...openException,
        txnId: this.transaction.id,
      });
    } else {
      this.raiseException('lateWork', subject);
    }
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

  assertItemActive(itemId) {
    const item = this.getItem(itemId);
    if (item.deleted) {
      this.refuseUnlessLate(
        createError('DELETED_REFERENCE', {name: item.sku}),
        {collection: 'items', id: itemId, itemId},
      );
    }
  }

  /** Returns the transaction's order, which must have one of `statuses` or, for late work, of `lateStatuses`. */
  getOrder({refType, refId: id}, statuses, lateStatuses = []) {
    const collection = ORDER_COLLECTIONS[refType];
    const order = this.getWarehouseRecord(collection, id, 'order');
    if (lateStatuses.includes(order.status)) {
      this.refuseUnlessLate(createStatusError(order), {
        collection,
        id,
        message: `${order.number} was set to ${order.status}.`,
      });
    } else {
      assertStatus(order, statuses);
    }
    return order;
  }

  getBin(binId) {
    return binId === TRANSIT_BIN.id
      ? TRANSIT_BIN
      : this.getWarehouseRecord('bins', binId, 'bin');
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

  /** Checks that the lot or serial of `stock` is neither on hold nor expired. */
  assertLotUsable({itemId, lotOrSerial}) {
    const stock = {itemId, lotOrSerial};
    const id = getLotId(stock);
    const code = getLotRestriction(this.state.get('lots', id), this.today);
    if (code) {
      this.refuseUnlessLate(createRestrictionError(this.state, stock, code), {
        collection: 'lots',
        id,
        ...stock,
      });
    }
  }

  assertUnrestricted(stock) {
    if (stock.lotOrSerial) {
      this.assertLotUsable(stock);
      if (isFleetUnit(this.state, stock)) {
        throw createRestrictionError(this.state, stock, 'FLEET_UNIT');
      }
    }
  }

  /** Checks that `lines`, which the handler has moved, took no stock that was reserved for another order. */
  assertUnreserved(lines) {
    const state = this.state.parent;
    const {refId} = this.transaction;
    const {today} = this;
    const usableLines = lines.filter(
      line => !getStockRestriction(state, line, today),
    );
    for (const [itemId, qty] of sumQtyBy(usableLines, line => line.itemId)) {
      const demand = {itemId, refId, warehouseId: this.warehouse.id};
      if (qty <= state.get('reservations', getReservationId(demand))?.qty) {
        continue;
      }
      const {availableQty, reservations} = getAvailability(
        state,
        demand,
        today,
      );
      if (qty > availableQty && reservations.length > 0) {
        this.refuseUnlessLate(
          createReservedError(this.getItem(itemId), {
            availableQty,
            reservations,
          }),
          {collection: 'reservedItems', id: itemId, itemId},
        );
      }
    }
  }

  /** See moveStock.js. */
  moveStock(movement) {
    return moveStock(this, movement);
  }
}
