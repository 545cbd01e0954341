import {memoize} from 'es-toolkit';
import {foldCase, getLotId} from '../common/codes.js';
import {createStockError, describeStock} from './errors.js';

export function isSerialItem(state, itemId) {
  return state.get('items', itemId)?.tracking === 'serial';
}

/** Throws a 422 for a service. `field` is the input that names the item. */
export function assertStockItem({kind, sku}, field) {
  if (kind === 'service') {
    throw createStockError('SERVICE_ITEM', {field, sku});
  }
}

/** Checks `lotOrSerial`, `expiryDate` and `qty` against the item's tracking mode. */
export function assertTracking(item, {lotOrSerial, expiryDate, qty}) {
  assertStockItem(item);
  if (item.tracking === 'none') {
    if (lotOrSerial || expiryDate) {
      throw createStockError('NOT_TRACKED', {sku: item.sku});
    }
  } else if (!lotOrSerial) {
    throw createStockError(
      item.tracking === 'lot' ? 'LOT_REQUIRED' : 'SERIAL_REQUIRED',
      {sku: item.sku},
    );
  } else if (item.tracking === 'serial' && qty !== 1) {
    throw createStockError('SERIAL_QUANTITY');
  }
}

export function assertDistinctSerials(state, lines) {
  const lotIds = new Set();
  for (const line of lines) {
    if (
      line.qty &&
      line.lotOrSerial &&
      state.get('items', line.itemId)?.tracking === 'serial'
    ) {
      if (lotIds.has(getLotId(line))) {
        throw createStockError('DUPLICATE_SERIAL', {
          lotOrSerial: line.lotOrSerial,
        });
      }
      lotIds.add(getLotId(line));
    }
  }
}

/** Returns the balances of one lot or serial. */
export function listLotBalances(state, {itemId, lotOrSerial}) {
  return state
    .find('balances', 'lotOrSerial', lotOrSerial)
    .filter(balance => balance.itemId === itemId);
}

/** Returns the balance that holds a serial, or undefined when it is not in stock. */
export function findSerialBalance(state, stock) {
  return listLotBalances(state, stock)[0];
}

export function listSerialClaims(state, {itemId, lotOrSerial}) {
  return state
    .find('warrantyClaims', 'foldedSerial', foldCase(lotOrSerial ?? ''))
    .filter(claim => claim.itemId === itemId);
}

/** Returns the warranty claim on which a customer's serial has been taken in, if any. */
export function findOpenClaim(state, stock) {
  return listSerialClaims(state, stock).find(({status}) => status === 'open');
}

export function assertNotCustomerProperty(state, {itemId, lotOrSerial}) {
  const claim = findOpenClaim(state, {itemId, lotOrSerial});
  if (claim) {
    throw createStockError('CUSTOMER_PROPERTY', {
      lotOrSerial,
      number: claim.number,
    });
  }
}

export function assertSerialNotInStock(state, item, lotOrSerial, warehouseId) {
  const balance = findSerialBalance(state, {itemId: item.id, lotOrSerial});
  if (balance) {
    const bin = state.get('bins', balance.binId);
    const details = describeStock(item, lotOrSerial);
    throw bin.warehouseId === warehouseId
      ? createStockError('SERIAL_IN_STOCK', {...details, binCode: bin.code})
      : createStockError(
          bin.kind === 'transit'
            ? 'SERIAL_IN_TRANSIT'
            : 'SERIAL_IN_OTHER_WAREHOUSE',
          details,
        );
  }
}

/**
 * Creates the record of a lot or serial on first use, and sets its expiry date once. Another `expiryDate`
 * is refused or, with `reportsConflict`, raises an exception for a manager.
 */
export function registerLot(
  posting,
  {itemId, lotOrSerial, expiryDate},
  {reportsConflict = posting.mayBeLate || posting.isApproved} = {},
) {
  const {state} = posting;
  const id = getLotId({itemId, lotOrSerial});
  const lot = state.get('lots', id);
  if (lot?.expiryDate && expiryDate && lot.expiryDate !== expiryDate) {
    if (!reportsConflict) {
      throw createStockError('EXPIRY_CONFLICT', {
        lotOrSerial,
        expiryDate: lot.expiryDate,
      });
    }
    posting.raiseException('expiryConflict', {
      itemId,
      lotOrSerial,
      details: {expiryDate, recordedDate: lot.expiryDate},
    });
  }
  if (!lot || (expiryDate && !lot.expiryDate)) {
    state.put('lots', {
      id,
      itemId,
      lotOrSerial,
      holdReason: null,
      ...lot,
      expiryDate: expiryDate ?? null,
    });
  }
}

/**
 * Returns `lines` with the recorded spelling of each lot or serial, or else that of its first line.
 * An exact match wins over one in another letter case.
 */
export function matchLotSpellings(state, lines) {
  const getSpelling = memoize(
    ({itemId, lotOrSerial}) =>
      state
        .find('lots', 'foldedCode', foldCase(lotOrSerial))
        .filter(lot => lot.itemId === itemId)
        .map(lot => lot.lotOrSerial)
        .sort()[0] ?? lotOrSerial,
    {getCacheKey: line => foldCase(getLotId(line))},
  );
  return lines.map(line =>
    !line.lotOrSerial || state.get('lots', getLotId(line))
      ? line
      : {...line, lotOrSerial: getSpelling(line)},
  );
}
