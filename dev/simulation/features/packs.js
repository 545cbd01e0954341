import assert from 'node:assert/strict';
import {receiveTask} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {mapAsync, pull, range, round, sumBy} from 'es-toolkit';
import {buildSscc} from '../../testing/buildSscc.js';
import {drawCandidate} from '../floor/candidates.js';
import {createGoods, createGtin, formatLabelDate} from '../floor/goods.js';
import {receiveStock, reportMiscounts} from '../floor/miscounts.js';
import {CASES_PER_PALLET, getPalletLocation} from '../floor/pallets.js';
import ScanSession from '../floor/ScanSession.js';

// `company.caseItems` are bought by the pallet from `company.caseSupplier`, always at their `caseCost`, whose
// share per unit is not a finite decimal. `warehouse.palletDeliveries` are the pallets at the dock, `{orderId, item}`.

const CASES = [
  {qty: 24, caseCost: 130},
  {qty: 7, caseCost: 199.98},
];
const PALLETS_PER_LINE = 3;
const MAX_PALLET_COUNT = 8;
/** Count corrections use an average cost with 4 digits. */
const ROUNDING_PER_UNIT = 0.0001;

async function receivePallet(device) {
  const {simulation, model, state, warehouse} = device;
  const delivery = drawCandidate(
    device,
    warehouse.palletDeliveries.filter(({orderId}) =>
      ['open', 'partial'].includes(
        state.get('purchaseOrders', orderId)?.status,
      ),
    ),
  );
  const {orderId, item} = delivery;
  const [pack] = item.packs;
  const [stock] = createGoods(simulation, item, CASES_PER_PALLET * pack.qty);
  const code = buildSscc(simulation.labelCount);
  const session = new ScanSession(device, receiveTask, orderId);
  receiveStock(session, {
    stock,
    to: getPalletLocation({code}),
    errorQty: pack.qty,
    scanStock: ({qty, expiryDate, lotOrSerial}) =>
      session.scanCodes(
        `(02)${pack.barcode}(17)${formatLabelDate(expiryDate)}(37)${qty / pack.qty}(10)${lotOrSerial}`,
        `(00)${code}`,
      ),
  });
  const action = await session.confirmDraft({}, {purchasedItem: item});
  if (action) {
    pull(warehouse.palletDeliveries, [delivery]);
    warehouse.pallets.push(
      model.movePallet(code, warehouse.receivingBin, action.id),
    );
    reportMiscounts(device, action);
  }
  return action;
}

async function orderPallets(office) {
  const {company, warehouse} = office;
  if (
    warehouse.palletDeliveries.length > PALLETS_PER_LINE ||
    warehouse.pallets.length > MAX_PALLET_COUNT
  ) {
    return;
  }
  const {id: orderId} = await office.createRecord('/purchase-orders', {
    supplierId: company.caseSupplier.id,
    lines: company.caseItems.map(({id, caseCost}) => ({
      itemId: id,
      packName: 'Case',
      packCount: PALLETS_PER_LINE * CASES_PER_PALLET,
      packCost: caseCost,
    })),
  });
  await office.sendRequest('POST', `/purchase-orders/${orderId}/open`);
  warehouse.palletDeliveries.push(
    ...range(PALLETS_PER_LINE).flatMap(() =>
      company.caseItems.map(item => ({orderId, item})),
    ),
  );
}

/** Asserts that the received pallets cost exactly their cases, and that every remaining unit is still worth its share. */
async function verifyValues(
  {actions, backend: {db}, company},
  {transactionsById},
) {
  const isPosted = id => transactionsById.get(id)?.status === 'posted';
  for (const item of company.caseItems) {
    const entries = await db('ledger_entries').where({itemId: item.id});
    const palletCount = [...actions.values()].filter(
      ({purchasedItem, movements}) =>
        purchasedItem === item && movements[0].txnIds.some(isPosted),
    ).length;
    assert.equal(
      round(
        sumBy(entries, ({category, valueChange, priceVariance}) =>
          category === 'purchase' ? valueChange + priceVariance : 0,
        ),
        4,
      ),
      round(palletCount * CASES_PER_PALLET * item.caseCost, 4),
    );
    const getQtyChange = ({qty, fromBinId, toBinId}) =>
      qty * (Boolean(toBinId) - Boolean(fromBinId));
    const stockValue = sumBy(entries, entry => entry.valueChange);
    const expectedValue =
      (sumBy(entries, getQtyChange) * item.caseCost) / item.packs[0].qty;
    assert.ok(
      Math.abs(stockValue - expectedValue) <=
        ROUNDING_PER_UNIT *
          sumBy(entries, entry => Math.abs(getQtyChange(entry))),
      `${item.sku} has stockValue ${stockValue}, expected ${expectedValue}`,
    );
  }
}

export default {
  async setUpCompany({backend: {manager}, company}) {
    company.caseSupplier = await manager.post('/suppliers', {
      name: 'Case supplier',
    });
    company.caseItems = await mapAsync(
      CASES,
      async ({qty, caseCost}, index) => {
        const packs = [{name: 'Case', qty, barcode: createGtin(200 + index)}];
        const item = await manager.post('/items', {
          sku: `CASED-${index}`,
          name: `Cased part ${index}`,
          barcode: createGtin(100 + index),
          tracking: 'lot',
          unitCost: round(caseCost / qty, 4),
          packs,
        });
        company.itemsById[item.id] = {...item, packs, caseCost};
        return company.itemsById[item.id];
      },
    );
  },
  setUpWarehouse({warehouse}) {
    warehouse.palletDeliveries = [];
  },
  actions: {
    receivePallet: {roles: ['operator'], weight: 2, perform: receivePallet},
  },
  runOfficeWork: orderPallets,
  verifyOutcome: verifyValues,
};
