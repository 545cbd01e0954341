import assert from 'node:assert/strict';
import {
  listDraftMoves,
  replenishTask,
} from '@aisleworks/domain/features/replenishment/replenishTask.js';
import {forEachAsync} from 'es-toolkit';
import {
  drawCandidate,
  listReachableStock,
  NoCandidateError,
} from '../floor/candidates.js';
import {listBarcodes} from '../floor/goods.js';
import ScanSession from '../floor/ScanSession.js';
import {sumQty} from '../floor/totes.js';

// `warehouse.pickFaces` has `{binId, minQty, maxQty}` by item id.

const PICK_FACE_COUNT = 10;

/** Scans the bulk bin, one label and the pick face, and carries the quantity that the screen shows. */
function replenishPickFace(device) {
  const {simulation, state, warehouse} = device;
  const session = new ScanSession(device, replenishTask);
  const {key, itemId, fromBinId} = drawCandidate(
    device,
    listDraftMoves(session.context),
  );
  const {binId, maxQty} = warehouse.pickFaces.get(itemId);
  const [source, destination] = [fromBinId, binId].map(id =>
    warehouse.storageBins.find(bin => bin.id === id),
  );
  assert.equal(source.usage, 'bulk');
  const {stock} = drawCandidate(
    device,
    listReachableStock(device, [source], other => other.itemId === itemId),
  );
  session.draft = {...session.draft, selectedMoveKey: key};
  session.scanCodes(
    source.barcode,
    ...listBarcodes(simulation.company.itemsById[itemId], {...stock, qty: 1}),
  );
  const qty = sumQty(session.draft.lines);
  const shownQty = sumQty(
    state
      .find('balances', 'binId', binId)
      .filter(balance => balance.itemId === itemId),
  );
  if (qty > stock.qty) {
    throw new NoCandidateError();
  }
  // A lot's label states its own quantity.
  assert.ok(
    stock.expiryDate || shownQty + qty <= maxQty,
    `A move of ${qty} fills pick face ${binId}, which has ${shownQty}, above maxQty ${maxQty}`,
  );
  session.movements.push({stock: {...stock, qty}, from: fromBinId, to: binId});
  session.scanCodes(destination.barcode);
  return session.confirmDraft();
}

export default {
  async setUpWarehouse(office) {
    const {company, warehouse} = office;
    const bins = warehouse.storageBins.filter(({usage}) => usage === 'pick');
    warehouse.pickFaces = new Map(
      company.items.slice(0, PICK_FACE_COUNT).map(({id, tracking}, index) => [
        id,
        {
          binId: bins[index].id,
          ...(tracking === 'serial'
            ? {minQty: 1, maxQty: 3}
            : {minQty: 10, maxQty: 30}),
        },
      ]),
    );
    await forEachAsync([...warehouse.pickFaces], ([itemId, fields]) =>
      office.createRecord('/pick-faces', {itemId, ...fields}),
    );
  },
  actions: {
    replenish: {roles: ['operator'], weight: 1.5, perform: replenishPickFace},
  },
};
