import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mapValues, range} from 'es-toolkit';
import fc from 'fast-check';
import {buildReplicaItem} from '../dev/testing/buildReplicaItem.js';
import {
  countVisitedRecords,
  createSerialScans,
} from '../dev/testing/scale/serialScans.js';
import {getBalanceId, getLotId} from './common/codes.js';
import RecordStore from './common/RecordStore.js';
import {
  prepareSummaries,
  summarizeBalances,
} from './ledger/balanceSummaries.js';

test('a scan visits as many records with 12,000 serials as with 3,000', () => {
  const [fewCounts, manyCounts] = [3000, 12_000].map(serialCount =>
    mapValues(createSerialScans(serialCount), countVisitedRecords),
  );
  assert.deepEqual(manyCounts, fewCounts);
});

test('tasks show the quantities of summed serials, and suggest one that is usable and not scanned', () => {
  // Bin A has the 1,500 even serials, of which SN-000000 is a fleet unit and SN-000002 is scanned.
  assert.deepEqual(
    mapValues(createSerialScans(3000), scanSerial => scanSerial()),
    {
      'Look up': [1, 3000, 2999],
      Receive: [2],
      'Put away': [1, 1500],
      Pick: ['SN-000004', 2, 1498],
      'Pick in a batch': ['SN-000004', 2, 1498],
      Issue: ['SN-000004', 9, 1498],
      Move: [0, 1, 1, 1498],
      Count: [1, 1499, 0],
      'Check out': ['SN-000000'],
    },
  );
});

const itemId = 'meter';
const BIN_IDS = ['A', 'B'];

function buildBalance(lotOrSerial, binId) {
  const balance = {itemId, lotOrSerial, binId, palletCode: null, qty: 1};
  return {id: getBalanceId(balance), ...balance};
}

/** Replaces the balance, lot and fleet unit of one serial. */
function writeSerial(store, {serial, binId, isHeld, expiryDate, isInFleet}) {
  const id = getLotId({itemId, lotOrSerial: serial});
  store.applyChanges([
    ...BIN_IDS.map(otherId => buildBalance(serial, otherId)).map(balance => ({
      collection: 'balances',
      id: balance.id,
      record: balance.binId === binId && balance,
    })),
    {
      collection: 'lots',
      id,
      record: {
        id,
        itemId,
        lotOrSerial: serial,
        expiryDate,
        holdReason: isHeld ? 'Recall' : null,
      },
    },
    {collection: 'rentalUnits', id, record: isInFleet && {id, itemId, serial}},
  ]);
}

function sumByProperties(state, balances) {
  const qtyByKey = {};
  for (const balance of balances) {
    const id = getLotId(balance);
    const lot = state.get('lots', id);
    const key = [
      state.get('balances', balance.id).binId,
      lot?.holdReason,
      lot?.expiryDate,
      Boolean(state.get('rentalUnits', id)),
    ].join();
    qtyByKey[key] = (qtyByKey[key] ?? 0) + balance.qty;
  }
  return qtyByKey;
}

test('summaries equal the balances through syncs and queued changes', () => {
  const serialArbitrary = fc.constantFrom('S0', 'S1', 'S2', 'S3', 'NEW');
  const changesArbitrary = fc.array(
    fc.record({
      serial: serialArbitrary,
      binId: fc.constantFrom(...BIN_IDS, null),
      isHeld: fc.boolean(),
      expiryDate: fc.constantFrom(null, '2030-01-01'),
      isInFleet: fc.boolean(),
    }),
    {maxLength: 4},
  );
  const balances = range(1100).map(index => buildBalance(`S${index}`, 'A'));
  const store = RecordStore.from({
    items: [buildReplicaItem('1', {id: itemId, tracking: 'serial'})],
    balances,
  });
  prepareSummaries(store, balances);

  fc.assert(
    fc.property(
      changesArbitrary,
      changesArbitrary,
      serialArbitrary,
      (synced, queued, lotOrSerial) => {
        synced.forEach(change => writeSerial(store, change));
        const overlay = store.createOverlay();
        queued.forEach(change => writeSerial(overlay, change));
        const state = overlay.createOverlay();
        for (const [indexName, key] of [
          ['itemId', itemId],
          ['binId', 'A'],
        ]) {
          const summaries = summarizeBalances(state, indexName, key, [
            {itemId, lotOrSerial},
          ]);
          assert.deepEqual(
            sumByProperties(state, summaries),
            sumByProperties(state, state.find('balances', indexName, key)),
          );
          assert.ok(summaries.length <= 6);
          assert.ok(
            summaries.every(
              row => row.lotOrSerial !== lotOrSerial || row.qty === 1,
            ),
          );
        }
      },
    ),
    {seed: 1},
  );
});
