import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {keyBy, sortBy} from 'es-toolkit';
import {customerRepository} from '../../partners/repository.js';

export const CUSTOMER_COLUMNS = [
  'customerName',
  'email',
  'phone',
  'address',
  'sku',
  'itemName',
  'lotOrSerial',
  'type',
  'orderNumber',
  'shippedAt',
  'carrier',
  'trackingNo',
  'cartons',
  'qty',
  'qtyReturned',
  'qtyAtCustomer',
];

/** Returns a CSV row, with the customer's contact details, per shipment and rental of a trace. */
export async function listCustomerRows(db, {shipments, rentals}) {
  const deliveries = [
    ...shipments.map(shipment => ({
      ...shipment,
      type: shipment.warrantyClaimId ? 'claim' : 'sale',
      orderNumber: shipment.number,
      cartons: shipment.cartons.map(carton => carton.number).join(', '),
    })),
    ...rentals.map(rental => ({
      ...rental,
      type: rental.rentalType,
      qty: 1,
      qtyReturned: 0,
      qtyAtCustomer: 1,
    })),
  ];
  const customers = await customerRepository.findByIds(
    db,
    deliveries.map(delivery => delivery.customerId),
  );
  const customersById = keyBy(customers, customer => customer.id);
  return sortBy(deliveries, ['customerName']).map(delivery => {
    const {email, phone, address} = customersById[delivery.customerId];
    return {
      ...delivery,
      email,
      phone,
      address: getAddressLines(delivery.shipTo ?? address).join(', '),
    };
  });
}
