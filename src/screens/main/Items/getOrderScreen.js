import {ORDER_KINDS} from '@aisleworks/domain/common/orderKinds.js';
import {upperFirst} from 'es-toolkit';

/** Returns the screen of an order's `refType`, or undefined for any other reference. */
export function getOrderScreen(refType) {
  return ORDER_KINDS[refType] && upperFirst(refType);
}
