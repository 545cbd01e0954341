import {omit, range, remove, uniq} from 'es-toolkit';
import {DAY_MS} from '../clock.js';
import {drawStorageBin} from '../floor/candidates.js';
import {createGoods} from '../floor/goods.js';
import {CASES_PER_PALLET} from '../floor/pallets.js';

// `company.transfers` are `{id, source, destination, endTime, unsentQtyByItemId, sentQty}`, and while one
// carries a pallet, `load: {pallet, stock}`. The goods of one that `isMisrouted` never arrive.

const OPEN_TRANSFER_COUNT = 2;
const OPEN_DURATION_MS = 5 * DAY_MS;
const OUTAGE_DURATION_MS = DAY_MS / 2;
export const OUTAGE_EVENTS = [
  'transferOutDuringOutage',
  'transferInDuringOutage',
];

export const getTransitLocation = ({id}) => `transit:${id}`;

/** Orders a few loose items and one pallet. */
async function orderTransfer(office) {
  const {company, random, warehouse} = office;
  const destination = company.warehouses.find(other => other !== warehouse);
  const caseItem = random.drawElement(company.caseItems);
  const unsentQtyByItemId = Object.fromEntries(
    uniq(range(3).map(() => random.drawElement(company.items))).map(
      ({id, tracking}) => [id, tracking === 'serial' ? 2 : 10],
    ),
  );
  const {id} = await office.createRecord('/transfer-orders', {
    toWarehouseId: destination.id,
    lines: Object.entries({
      ...unsentQtyByItemId,
      [caseItem.id]: CASES_PER_PALLET * caseItem.packs[0].qty,
    }).map(([itemId, qtyOrdered]) => ({itemId, qtyOrdered})),
  });
  const transfer = {
    id,
    source: warehouse,
    destination,
    endTime:
      Date.now() + random.drawInteger(0.5 * OPEN_DURATION_MS, OPEN_DURATION_MS),
    unsentQtyByItemId,
    palletItemId: caseItem.id,
    sentQty: 0,
  };
  company.transfers.push(transfer);
  return transfer;
}

export async function sendMisroutedGoods(office) {
  const {simulation, company, model} = office;
  const transfer = await orderTransfer(office);
  const [stock] = createGoods(
    simulation,
    company.itemsById[transfer.palletItemId],
    15,
  );
  const bin = drawStorageBin(office);
  await office.addStock([{stock, bin}]);
  const {id} = await office.createRecord('/stock-txns', {
    type: 'transferOut',
    refId: transfer.id,
    lines: [{...omit(stock, ['expiryDate']), fromBinId: bin.id}],
  });
  model.moveStock({
    stock,
    from: bin.id,
    to: getTransitLocation(transfer),
    txnIds: [id],
  });
  Object.assign(transfer, {isMisrouted: true, endTime: 0, sentQty: stock.qty});
}

export async function manageTransfers(office) {
  const {simulation, company, model, random, warehouse} = office;
  if (
    random.drawBoolean(
      OUTAGE_EVENTS.every(name => simulation.eventCounts[name]) ? 0.05 : 0.5,
    )
  ) {
    simulation.outageEndTime = Date.now() + OUTAGE_DURATION_MS;
  }
  const listOpenTransfers = () =>
    company.transfers.filter(
      ({source, isCancelled}) => source === warehouse && !isCancelled,
    );
  for (const transfer of listOpenTransfers().filter(
    ({endTime}) => endTime < Date.now(),
  )) {
    transfer.isCancelled = true;
    await office.sendRequest('POST', `/transfer-orders/${transfer.id}/cancel`);
  }
  remove(
    company.transfers,
    transfer =>
      transfer.isCancelled &&
      model.listStock(getTransitLocation(transfer)).length === 0,
  );
  while (listOpenTransfers().length < OPEN_TRANSFER_COUNT) {
    await orderTransfer(office);
  }
}
