import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {up as migrateObservations} from '../../../migrations/115_observations.js';

const {db, manager, fixtures, close} = await createTestBackend();
after(close);

test('stored lots that differ in letter case stay apart and become one exception', async () => {
  const [item, otherItem, bin] = [
    await fixtures.createItem({tracking: 'lot'}),
    await fixtures.createItem({tracking: 'lot'}),
    await fixtures.createBin(),
  ];
  await fixtures.addStock(item, bin, 1, {lotOrSerial: 'ab77'});
  await fixtures.addStock(otherItem, bin, 1, {lotOrSerial: 'Ab77'});
  // Earlier releases stored the second spelling as a lot of its own.
  await db('lots').insert({itemId: item.id, lotOrSerial: 'AB77'});
  await fixtures.addStock(item, bin, 2, {lotOrSerial: 'AB77'});

  await migrateObservations(db);
  await migrateObservations(db);

  const {data: exceptions} = await manager.get('/stock-exceptions');
  assert.deepEqual(
    exceptions.map(({kind, itemId, lotOrSerial, details, actions}) => [
      kind,
      itemId,
      lotOrSerial,
      details.otherCode,
      actions,
    ]),
    [['caseVariant', item.id, 'AB77', 'ab77', ['review']]],
  );
  assert.deepEqual(await fixtures.getBalances(item), {
    [`${bin.code}/ab77`]: 1,
    [`${bin.code}/AB77`]: 2,
  });
});
