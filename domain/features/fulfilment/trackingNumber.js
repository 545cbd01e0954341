import {
  compact,
  difference,
  differenceBy,
  pick,
  sortBy,
  uniq,
} from 'es-toolkit';
import {isCartonNumber} from '../../common/shortCodes.js';
import {isProductLabel} from '../../scanning/labelFields.js';
import {createFulfilmentError} from './errors.js';

/** Returns true for a code that no record has. That includes an SSCC without stock, by which some carriers track. */
export function isUnassignedCode({kind, fields, palletBin}) {
  return (
    kind === 'unknown' ||
    (kind === 'pallet' && Boolean(fields.sscc) && !palletBin)
  );
}

/** Throws when `resolution`, a code that no record has, is the label of an unpacked carton or of a product. */
export function assertTrackingNumber(resolution) {
  const {value} = resolution;
  // Some carriers' numbers are valid element strings by chance.
  if (
    isCartonNumber(value) ||
    (isProductLabel(resolution) && !/^\d+$/.test(value))
  ) {
    throw createFulfilmentError('NOT_TRACKING_NUMBER', {
      field: 'trackingNo',
      value,
    });
  }
}

const MIN_LIKELY_LENGTH = 8;

/** Returns the question to ask before the scan of `resolution` alone ships an order, if any. */
export function findTrackingQuestion(state, {value, format, epc}) {
  const [order] = state.find('salesOrders', 'trackingNo', value);
  if (order) {
    return createFulfilmentError('USED_TRACKING_NUMBER', {
      value,
      number: order.number,
    });
  }
  return format === 'gtin' ||
    epc ||
    value.length < MIN_LIKELY_LENGTH ||
    /^https?:/i.test(value)
    ? createFulfilmentError('UNLIKELY_TRACKING_NUMBER', {value})
    : undefined;
}

/** Returns the distinct tracking numbers of an order or a shipment. */
export function listTrackingNumbers({trackingNo, cartons = []}) {
  return uniq(
    compact([trackingNo, ...cartons.map(carton => carton.trackingNo)]),
  );
}

/** Returns the order's `trackingNo` and `cartons` after `shipment`. An only carton has the order's number. */
export function applyTrackingNumbers(order, shipment) {
  const numbersByCartonId = new Map(
    shipment.cartons?.map(({id, trackingNo}) => [id, trackingNo]),
  );
  if (
    differenceBy(shipment.cartons ?? [], order.cartons, ({id}) => id).length > 0
  ) {
    throw createFulfilmentError('UNKNOWN_CARTON', {number: order.number});
  }
  const [trackingNo = null] = listTrackingNumbers(shipment);
  return {
    trackingNo,
    cartons: order.cartons.map(carton => ({
      ...carton,
      trackingNo:
        numbersByCartonId.get(carton.id) ??
        (order.cartons.length === 1 ? trackingNo : null),
    })),
  };
}

/**
 * Returns the order's `trackingNo` and `cartons` with `numbers`, at most one per carton, whose cartons are not
 * known. A carton keeps a number that is among them, and cartons without one are filled first.
 */
export function assignTrackingNumbers(order, numbers) {
  if (difference(numbers, listTrackingNumbers(order)).length === 0) {
    return pick(order, ['trackingNo', 'cartons']);
  }
  const newNumbers = difference(
    numbers,
    order.cartons.map(carton => carton.trackingNo),
  );
  const freeCartons = sortBy(
    order.cartons.filter(carton => !numbers.includes(carton.trackingNo)),
    [carton => Boolean(carton.trackingNo)],
  );
  return applyTrackingNumbers(order, {
    cartons: order.cartons.map(carton => ({
      id: carton.id,
      trackingNo: newNumbers[freeCartons.indexOf(carton)] ?? carton.trackingNo,
    })),
  });
}
