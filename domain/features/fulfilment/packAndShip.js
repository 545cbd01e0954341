import {isNil} from 'es-toolkit';
import {multiplyDecimals, sumDecimals} from '../../common/decimal.js';
import {cartonSchema} from './pack.js';
import {hasPutBacks} from './putBacks.js';
import {shipmentDetailsSchema} from './shipment.js';
import {listUnpackedStock} from './staging.js';

/** Returns the weight of `lines` in kilograms, or null when that of an item is unknown. */
export function calculateWeight(state, lines) {
  const getUnitWeight = ({itemId}) => state.get('items', itemId).weightKg;
  return lines.map(getUnitWeight).some(isNil)
    ? null
    : sumDecimals(lines, line =>
        multiplyDecimals(line.qty, getUnitWeight(line)),
      ) || null;
}

/** Returns the transactions that pack all of `order` into one new `carton` and ship it. */
export function buildPackAndShip(order, {carton, carrier, trackingNo}) {
  const refId = order.id;
  return [
    {
      type: 'pack',
      refId,
      carton,
      lines: listUnpackedStock(order),
      completesStage: true,
    },
    {type: 'shipment', refId, carrier, trackingNo},
  ];
}

/** Returns true for a picked order of which nothing is in a carton yet. */
export function canPackAndShip(order) {
  return (
    order.status === 'packing' &&
    order.cartons.length === 0 &&
    !hasPutBacks(order)
  );
}

/** What a shipment in one carton needs besides its tracking number. */
export const parcelSchema = shipmentDetailsSchema
  .pick({carrier: true})
  .extend({weightKg: cartonSchema.shape.weightKg});
