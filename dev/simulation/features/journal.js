import assert from 'node:assert/strict';
import {memoize} from 'es-toolkit';

const ALL_TIME = 'from=1900-01-01&to=2999-12-31';

async function changeCosts(office) {
  const {random, company} = office;
  await office.createRecord('/stock-txns', {
    type: 'revaluation',
    itemId: random.drawElement(company.items).id,
    unitCost: random.drawInteger(1, 5000) / 100,
    reason: 'Market price',
  });
  const {data} = await office.sendRequest('GET', '/landed-costs/receipts');
  const receipts = data.filter(
    ({supplierName}) => supplierName !== company.caseSupplier.name,
  );
  if (receipts.length > 0) {
    await office.createRecord('/landed-costs', {
      receiptIds: [random.drawElement(receipts).id],
      amount: random.drawInteger(1, 5000) / 100,
      basis: 'quantity',
      reason: 'Freight',
    });
  }
}

export default {
  /** Reading the journal advances the rollups while other transactions are still uncommitted. */
  async runOfficeWork(office) {
    if (office.random.drawBoolean(0.3)) {
      await changeCosts(office);
      await office.sendRequest('GET', `/journal?${ALL_TIME}`);
    }
  },
  finishOfficeWork: memoize(changeCosts, {cache: new WeakMap()}),
  async verifyOutcome({backend: {manager}}) {
    const {stockValue} = await manager.get('/overview/stock-value');
    const journal = await manager.get(`/journal?${ALL_TIME}`);
    const {totals} = await manager.get(
      `/reports/stock-value?${ALL_TIME}&totals=true`,
    );
    assert.deepEqual(
      [journal.closingValue, totals.closingValue],
      [stockValue, stockValue],
    );
  },
};
