import Big from 'big.js';
import {mapValues} from 'es-toolkit';
import {prorateDecimal, sumDecimals} from '../../common/decimal.js';
import {getUnitValue} from '../sales/totals.js';

const KILOGRAMS_PER_OUNCE = 0.028349523125;

/** The scale of a price times a discount factor. Only a share of a pack's price has more digits. */
const UNIT_PRICE_SCALE = 10;

const COLUMN_VALUES = {
  'Order #': ({order}) => order.number,
  'Order Date': ({orderDate}) =>
    orderDate.replace(/(\d+)-(\d+)-(\d+)/, '$2/$3/$1'),
  'Weight(oz)': ({weightKg}) =>
    prorateDecimal(weightKg, 1, KILOGRAMS_PER_OUNCE, 2),
  'Recipient Full Name': ({order}) => order.shipTo?.name ?? order.customerName,
  'Recipient Company': ({order: {shipTo, customerName}}) =>
    shipTo?.name && shipTo.name !== customerName ? customerName : null,
  'Address Line 1': ({order}) => order.shipTo?.line1,
  'Address Line 2': ({order}) => order.shipTo?.line2,
  City: ({order}) => order.shipTo?.city,
  State: ({order}) => order.shipTo?.region,
  'Postal Code': ({order}) => order.shipTo?.postalCode,
  'Country Code': ({countryCode}) => countryCode,
  'Item SKU': ({line}) => line.sku,
  'Item Name / Title': ({line}) => line.itemName,
  'Item Quantity': ({line}) => line.qtyPicked,
  // Not rounded to cents, because the file has no line amount and the quantity would multiply the error.
  'Item Unit Price': ({order, line}) =>
    Big(100)
      .minus(order.discountPct)
      .div(100)
      .times(getUnitValue(line))
      .round(UNIT_PRICE_SCALE)
      .toFixed(),
};

export const SHIPSTATION_COLUMNS = Object.keys(COLUMN_VALUES);

/** Returns one row for each packed line of `order`. */
export function buildShipStationRows(order, {orderDate, countryCode}) {
  const weightKg = sumDecimals(order.cartons, carton => carton.weightKg);
  return order.lines
    .filter(line => line.qtyPicked > 0)
    .map(line =>
      mapValues(COLUMN_VALUES, getValue =>
        getValue({order, line, orderDate, countryCode, weightKg}),
      ),
    );
}
