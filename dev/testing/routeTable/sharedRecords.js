import {createImage, uploadImage} from '../images.js';
import {createProductionFixtures} from '../productionFixtures.js';
import {COST, PRICE} from './restrictedData.js';

/** Creates the records that all warehouses share. Edits put restricted values into their history. */
export async function createSharedRecords({manager, fixtures}, webhookUrl) {
  const createEdited = async (path, input, changes) =>
    manager.patch(`${path}/${(await manager.post(path, input)).id}`, {
      version: 1,
      ...changes,
    });
  const item = await createEdited(
    '/items',
    {sku: 'PART', name: 'Part', tracking: 'lot'},
    {unitCost: COST, unitPrice: PRICE},
  );
  const product = await fixtures.createItem({tracking: 'lot'});
  const webhook = await manager.post('/webhooks', {
    name: 'Receiver',
    url: webhookUrl,
    eventTypes: ['salesOrder.statusChanged'],
  });
  const [company] = (await manager.get('/companies')).data;
  const image = await createImage(8, 8).png().toBuffer();
  await uploadImage(manager, `/items/${item.id}/photo`, image);
  await uploadImage(manager, `/companies/${company.id}/logo`, image);
  return {
    item,
    product,
    webhook,
    delivery: await manager.post(`/webhooks/${webhook.id}/test`),
    service: await fixtures.createItem({kind: 'service', unitPrice: PRICE}),
    rentalItem: await fixtures.createItem({
      tracking: 'serial',
      unitCost: COST,
      unitPrice: PRICE,
    }),
    bom: await createProductionFixtures(manager).releaseBom(product, [
      [item, 1],
    ]),
    customer: await createEdited(
      '/customers',
      {name: 'Confidential Ltd'},
      {email: 'buyer@customer.test'},
    ),
    supplier: await createEdited(
      '/suppliers',
      {name: 'Supplier'},
      {email: 'seller@supplier.test'},
    ),
    taxCode: await manager.post('/tax-codes', {name: 'State', ratePct: 5}),
    priceList: await manager.post('/price-lists', {
      name: 'Trade',
      prices: [{itemId: item.id, unitPrice: PRICE}],
    }),
    company,
    apiKey: await manager.post('/api-keys', {name: 'Shop', role: 'sales'}),
    user: await manager.post('/users', {
      email: 'other@aisleworks.test',
      role: 'sales',
    }),
  };
}
