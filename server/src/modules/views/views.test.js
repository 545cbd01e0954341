import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const {manager, signIn, close} = await createTestBackend();
after(close);

test('a view is replaced by name, and only its user can read or delete it', async () => {
  const sales = await signIn('sales');
  const saveView = params =>
    sales.post('/saved-views', {screen: 'Quotes', name: 'Large', params});
  const listViews = async client =>
    (await client.get('/saved-views?screen=Quotes')).data;
  const {id} = await saveView({sort: 'total'});
  await saveView({sort: '-total'});

  assert.deepEqual(await listViews(manager), []);
  assert.equal(
    (await manager.request('DELETE', `/saved-views/${id}`)).status,
    404,
  );
  assert.deepEqual(await listViews(sales), [
    {id, screen: 'Quotes', name: 'Large', params: {sort: '-total'}},
  ]);

  await sales.delete(`/saved-views/${id}`);
  assert.deepEqual(await listViews(sales), []);
});
