import {isCartonNumber} from '../../common/shortCodes.js';
import {isProductLabel} from '../../scanning/labelFields.js';
import {createFulfilmentError} from './errors.js';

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
