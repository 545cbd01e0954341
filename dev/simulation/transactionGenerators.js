import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {listUnpackedStock} from '@aisleworks/domain/features/fulfilment/staging.js';
import {pick} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';

const MOVE_WEIGHTS = {transfer: 3, adjust: 1, count: 1};
const OPERATOR_WEIGHTS = {
  receipt: 4,
  pick: 5,
  unpick: 1,
  pack: 5,
  unpack: 2,
  shipment: 5,
  'return:salesOrder': 1,
  'return:purchaseOrder': 1,
};
const PRODUCTION_WEIGHTS = {issue: 4, output: 3, 'return:workOrder': 1};
const RENTAL_WEIGHTS = {rentalOut: 1, rentalIn: 1};

/** The relative frequency of each kind of transaction, by role. */
export const KIND_WEIGHTS = {
  operator: {...MOVE_WEIGHTS, ...OPERATOR_WEIGHTS},
  production: {...MOVE_WEIGHTS, ...PRODUCTION_WEIGHTS},
  rental: RENTAL_WEIGHTS,
  manager: {
    ...MOVE_WEIGHTS,
    ...OPERATOR_WEIGHTS,
    ...PRODUCTION_WEIGHTS,
    ...RENTAL_WEIGHTS,
    reversal: 5,
  },
};

/** A transaction's kind is its type, plus the `refType` of a return. */
export function getKind({type, refType}) {
  return type === 'return' ? `${type}:${refType}` : type;
}

class NoCandidateError extends Error {}

function createGenerators({state, random, user, reversibleIds}) {
  const {drawBoolean, drawInteger} = random;
  function drawCandidate(candidates) {
    if (candidates.length === 0) {
      throw new NoCandidateError();
    }
    return random.drawElement(candidates);
  }
  const drawRecord = (collection, isCandidate = Boolean) =>
    drawCandidate(state.list(collection).filter(isCandidate));
  const drawOrder = (collection, ...statuses) =>
    drawRecord(collection, order => statuses.includes(order.status));
  const drawWorkOrder = () =>
    drawOrder('workOrders', 'released', 'in_progress');
  const drawBinId = () => drawRecord('bins', bin => bin.kind === 'storage').id;

  function drawPortion({itemId, lotOrSerial, qty}) {
    return {itemId, lotOrSerial, qty: Math.min(qty, drawInteger(4, 24) / 4)};
  }

  function drawInboundLine(itemId) {
    const stock = {
      none: {qty: Infinity},
      lot: {qty: Infinity, lotOrSerial: `LOT-${drawInteger(1, 3)}`},
      serial: {qty: 1, lotOrSerial: `SN-${drawInteger(1, 150)}`},
    }[state.get('items', itemId).tracking];
    const toBinId = drawBoolean(0.8) ? drawBinId() : undefined;
    return {...drawPortion({itemId, ...stock}), toBinId};
  }

  function drawOutboundLine(itemId, maxQty = Infinity) {
    const balance = itemId
      ? drawCandidate(state.find('balances', 'itemId', itemId))
      : drawRecord('balances');
    return {
      ...drawPortion({...balance, qty: Math.min(balance.qty, maxQty)}),
      fromBinId: balance.binId,
    };
  }

  function drawUnitLine(...states) {
    const unit = drawRecord('rentalUnits', other =>
      states.includes(other.state),
    );
    return {itemId: unit.itemId, lotOrSerial: unit.serial};
  }

  return {
    transfer: () => ({...drawOutboundLine(), toBinId: drawBinId()}),
    adjust: () => ({
      reason: 'Correction',
      ...(drawBoolean()
        ? drawOutboundLine()
        : {...drawInboundLine(drawRecord('items').id), toBinId: drawBinId()}),
    }),
    count() {
      const balance = drawRecord('balances');
      return {
        ...pick(balance, ['itemId', 'binId', 'lotOrSerial']),
        expectedQty: balance.qty,
        countedQty: Math.max(0, balance.qty + drawInteger(-2, 2)),
      };
    },
    receipt() {
      const {id, lines} = drawOrder('purchaseOrders', 'open', 'partial');
      return {
        refId: id,
        lines: lines
          .filter(line => line.qtyReceived < line.qtyOrdered)
          .map(line => drawInboundLine(line.itemId)),
        [user.role === 'manager' ? 'overReceiptConfirmed' : 'requestApproval']:
          drawBoolean(),
      };
    },
    pick() {
      const {id, lines} = drawOrder('salesOrders', 'open', 'picking');
      return {
        refId: id,
        lines: lines
          .filter(line => getQtyToPick(line) > 0 && drawBoolean(0.8))
          .map(line => drawOutboundLine(line.itemId, getQtyToPick(line))),
        completesStage: drawBoolean(0.7),
        shortReasons: lines.map(({itemId}) => ({itemId, reason: 'Not found'})),
      };
    },
    unpick() {
      const order = drawOrder('salesOrders', 'picking', 'packing', 'cancelled');
      const stock = drawCandidate(listUnpackedStock(order));
      return {refId: order.id, ...drawPortion(stock), toBinId: drawBinId()};
    },
    pack() {
      const order = drawOrder('salesOrders', 'packing');
      const completesStage = drawBoolean(0.7);
      const lines = listUnpackedStock(order).slice(
        0,
        completesStage ? undefined : 1,
      );
      const carton =
        lines.length > 0 ? {id: createUuid(), weightKg: 2.5} : undefined;
      return {
        refId: order.id,
        lines,
        carton,
        completesStage: completesStage || !carton,
      };
    },
    unpack() {
      const {id, cartons} = drawOrder('salesOrders', 'packing', 'packed');
      return {refId: id, cartonId: drawCandidate(cartons).id};
    },
    shipment: () => ({
      refId: drawOrder('salesOrders', 'packed').id,
      carrier: 'UPS',
      createBackorder: drawBoolean(),
    }),
    issue() {
      const {id, components} = drawWorkOrder();
      const line = drawOutboundLine(drawCandidate(components).itemId);
      return {refId: id, ...line, excessConfirmed: drawBoolean()};
    },
    output() {
      const {id, itemId, qtyCompleted, qtyPlanned} = drawWorkOrder();
      return {
        refId: id,
        ...drawInboundLine(itemId),
        completesStage: qtyCompleted >= qtyPlanned,
        excessConfirmed: drawBoolean(),
      };
    },
    rentalOut: () => ({
      ...drawUnitLine('available'),
      customerId: drawRecord('customers').id,
      rentalType: drawCandidate(['rental', 'loan', 'warranty']),
      dueDate: '2999-01-01',
    }),
    rentalIn: () => ({
      ...drawUnitLine('rented', 'loaned'),
      conditionNote: 'Good',
    }),
    'return:salesOrder'() {
      const {id, pickedStock} = drawOrder('salesOrders', 'shipped');
      return {refId: id, ...drawPortion(drawCandidate(pickedStock))};
    },
    'return:purchaseOrder'() {
      const {id, lines} = drawOrder('purchaseOrders', 'partial');
      const {itemId, qtyReceived} = drawCandidate(
        lines.filter(line => line.qtyReceived > 0),
      );
      return {refId: id, ...drawOutboundLine(itemId, qtyReceived)};
    },
    'return:workOrder'() {
      const {id, issues} = drawWorkOrder();
      return {refId: id, ...drawPortion(drawCandidate(issues))};
    },
    reversal: () => ({
      refId: drawCandidate(reversibleIds),
      reason: 'Entered by mistake',
    }),
  };
}

/** Returns a random transaction of `kind` from what a device shows, or null when it shows no such work. */
export function generateTransaction(kind, context) {
  const [type, refType] = kind.split(':');
  try {
    return {
      id: createUuid(),
      type,
      refType,
      ...createGenerators(context)[kind](),
    };
  } catch (error) {
    if (error instanceof NoCandidateError) {
      return null;
    }
    throw error;
  }
}
