import assert from 'node:assert/strict';
import {test} from 'node:test';
import TestDevice from '../../../dev/testing/TestDevice.js';
import {reopenEntry} from './queueActions.js';
import {addEntry} from './queueSlice.js';

function buildRejectedEntry(transaction) {
  return {
    transaction,
    user: {id: 'user'},
    syncState: 'rejected',
    rejection: {error: 'Refused.'},
    dependencyKeys: [],
    source: {draftKey: transaction.type, draft: {lines: transaction.lines}},
  };
}

test('a queued check-in names the new id of its reopened check-out', async () => {
  const device = await new TestDevice().restartApp();
  const entries = [
    {id: 'out', type: 'rentalOut', lines: []},
    {
      id: 'in',
      type: 'rentalIn',
      lines: [{checkoutId: 'out'}, {checkoutId: 'other'}],
    },
  ].map(buildRejectedEntry);
  entries.forEach(entry => device.dispatch(addEntry({entry})));

  device.dispatch(reopenEntry(entries[0]));

  const {queue} = device.services.store.getState();
  assert.deepEqual(
    queue.entries[1].transaction.lines.map(line => line.checkoutId),
    [queue.drafts.rentalOut.id, 'other'],
  );
});
