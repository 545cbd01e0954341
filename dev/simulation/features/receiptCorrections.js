import {pull} from 'es-toolkit';

// `warehouse.miscounts` are the movements of receipts that recorded a wrong quantity.

async function correctMiscount(office, miscount) {
  const {stock, txnIds, binId} = miscount;
  const receipt = await office.sendRequest(
    'GET',
    `/stock-txns/${txnIds.at(-1)}`,
  );
  if (
    receipt?.status === 'posted' &&
    (await office.createRecord('/stock-txns', {
      type: 'receiptCorrection',
      refId: receipt.id,
      entryId: receipt.entries[0].id,
      qty: stock.qty,
      binId,
      reason: 'Miscounted',
    }))
  ) {
    office.simulation.countEvent(
      binId ? 'receiptCorrection' : 'palletCorrection',
    );
    pull(office.warehouse.miscounts, [miscount]);
  }
}

async function correctReceipts(office) {
  for (const miscount of [...office.warehouse.miscounts]) {
    await correctMiscount(office, miscount);
  }
}

export default {
  setUpWarehouse({warehouse}) {
    warehouse.miscounts = [];
  },
  runOfficeWork: correctReceipts,
  finishOfficeWork: correctReceipts,
  expectedEvents: ['receiptCorrection', 'palletCorrection'],
};
