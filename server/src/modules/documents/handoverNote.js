import {formatDate} from '@aisleworks/domain/common/format.js';
import {getHandoverNumber} from '@aisleworks/domain/features/rentals/units.js';
import {loadReferences} from '../../records/references.js';
import {itemRepository} from '../items/repository.js';
import {findTransactions} from '../ledger/queries/transactions.js';
import {customerRepository} from '../partners/repository.js';
import {buildAddress, formatWarehouseDate, ITEM_COLUMN} from './content.js';
import {buildDepositDetail, listRateTables} from './rentalAgreement.js';

const RENTAL_TYPE_LABELS = {
  rental: 'Rental',
  loan: 'Loan',
  warranty: 'Warranty replacement',
};

const COLUMNS = [
  ITEM_COLUMN,
  {label: 'Serial number', width: 100},
  {label: 'Condition'},
  {label: 'Warranty ends', width: 70},
  {label: 'Subscription ends', width: 80},
];

/** The note that the customer signs for a rental check-out. */
export async function buildHandoverNote(context, checkout) {
  const {db, warehouse} = context;
  const {id, customerId, rentalType, dueDate, note, units} = checkout;
  const customer = await customerRepository.getById(db, customerId);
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
    ];
  });
  return {
    title: 'Hand-over note',
    number: getHandoverNumber(id),
    addresses: [buildAddress('Customer', customer.name, customer.address)],
    details: [
      ['Type', RENTAL_TYPE_LABELS[rentalType]],
      ['Handed over', formatWarehouseDate(context, createdAt)],
      ['Due back', formatDate(dueDate)],
      buildDepositDetail(context, checkout),
      ['Return to', warehouse.name],
      ['Checked out by', userName],
    ],
    tables: [{columns: COLUMNS, rows}, ...(await listRateTables(context, id))],
    note,
    signatures: ['Handed over by', 'Received by'],
  };
}
