import assert from 'node:assert/strict';
import {test} from 'node:test';
import RecordStore from '../../common/RecordStore.js';
import {listUsedFeatures} from './featureUsage.js';

const MANAGER = {role: 'manager'};
const ITEM = {id: 'item', sku: 'KIT', barcode: 'KIT', currentRevision: 0};

test('each optional feature is in use from its first record on, also in an overlay', () => {
  for (const [expectedName, collection, record] of [
    ['production', 'items', {...ITEM, currentRevision: 1}],
    ['rentals', 'rentalUnits', {id: 'unit', itemId: 'item', serial: 'S1'}],
    ['lots', 'lots', {id: 'item|L1', itemId: 'item', lotOrSerial: 'L1'}],
    ['warehouses', 'otherWarehouses', {id: 'south'}],
  ]) {
    const state = RecordStore.from({items: [ITEM]});
    assert.deepEqual(listUsedFeatures(state.createOverlay(), MANAGER), []);

    state.put(collection, record);
    assert.deepEqual(listUsedFeatures(state.createOverlay(), MANAGER), [
      expectedName,
    ]);

    state.delete(collection, record.id);
    assert.deepEqual(listUsedFeatures(state, MANAGER), []);
  }
});

test('a role has its own feature without any record', () => {
  const listFeatures = user => listUsedFeatures(new RecordStore(), user);
  assert.deepEqual(listFeatures({role: 'operator'}), []);
  assert.deepEqual(listFeatures({role: 'accountant'}), ['warehouses']);
  assert.deepEqual(
    listFeatures({role: 'production', additionalRoles: ['rental']}),
    ['production', 'rentals'],
  );
});
