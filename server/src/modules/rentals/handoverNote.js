import {getAddressLines} from '@aisleworks/domain/address.js';
import {getDateInZone} from '@aisleworks/domain/dates.js';
import {formatDate} from '@aisleworks/domain/format.js';
import {getHandoverNumber} from '@aisleworks/domain/rentals/units.js';
import {loadReferences} from '../../records/references.js';
import {getCompany} from '../company/repository.js';
import {itemRepository} from '../items/repository.js';
import {findTransactions} from '../ledger/transactions.js';
import {customerRepository} from '../partners/repository.js';
import {warehouseRepository} from '../warehouses/repository.js';

const RENTAL_TYPE_LABELS = {
  rental: 'Rental',
  loan: 'Loan',
  warranty: 'Warranty replacement',
};

const COLUMNS = [
  {label: 'Item'},
  {label: 'Serial number', width: 100},
  {label: 'Condition'},
  {label: 'Warranty ends', width: 70},
  {label: 'Subscription ends', width: 80},
];

/** Returns the document, for `sendPdf`, that the customer signs for a check-out. */
export async function buildHandoverNote(db, checkout) {
  const {id, customerId, warehouseId, rentalType, dueDate, note, units} =
    checkout;
  const customer = await customerRepository.getById(db, customerId);
  const warehouse = await warehouseRepository.getById(db, warehouseId);
  const [{createdAt, userName}] = await findTransactions(db, [id]);
  const getItem = await loadReferences(
    db,
    itemRepository,
    units.map(unit => unit.itemId),
  );
  const rows = units.map(unit => {
    const {name, sku} = getItem(unit.itemId, 'itemId', {allowDeleted: true});
    return [
      [name, sku],
      unit.serial,
      unit.conditionNote,
      formatDate(unit.warrantyEnd),
      formatDate(unit.subscriptionEnd),
    ].map(cell => cell ?? '');
  });
  return {
    company: await getCompany(db),
    title: 'Hand-over note',
    number: getHandoverNumber(id),
    addresses: [
      {
        label: 'Customer',
        lines: [customer.name, ...getAddressLines(customer.address)],
      },
    ],
    details: [
      ['Type', RENTAL_TYPE_LABELS[rentalType]],
      ['Handed over', formatDate(getDateInZone(createdAt, warehouse.timeZone))],
      ['Due back', formatDate(dueDate)],
      ['Return to', warehouse.name],
      ['Checked out by', userName],
    ],
    tables: [{columns: COLUMNS, rows}],
    note,
    signatures: ['Handed over by', 'Received by'],
  };
}
