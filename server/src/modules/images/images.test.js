import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createImage, uploadImage} from '../../../../dev/testing/images.js';
import {createExchangeClient} from '../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const {manager, fixtures, signIn, db, close} = await createTestBackend();
after(close);
const operator = await signIn('operator');

async function readImageProperties(path) {
  const {format, width, height, exif} = await sharp(
    await operator.get(path),
  ).metadata();
  return [format, width, height, exif];
}

test("a camera's photo is turned upright, scaled down and stripped, and stays with its item", async () => {
  const {id, sku} = await fixtures.createItem();
  const path = `/items/${id}/photo`;
  const photo = await createImage(4000, 3000)
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();

  assert.equal(
    (await uploadImage(manager, path, photo, 'image/jpeg')).status,
    204,
  );

  assert.deepEqual(await readImageProperties(path), [
    'jpeg',
    960,
    1280,
    undefined,
  ]);
  assert.deepEqual(await readImageProperties(`${path}?size=thumbnail`), [
    'jpeg',
    192,
    256,
    undefined,
  ]);
  await createExchangeClient(manager).importCsv('items', [
    'sku,name',
    `${sku},Renamed`,
  ]);
  const item = await operator.get(`/items/${id}`);
  assert.deepEqual(
    [item.name, Boolean(item.photoUpdatedAt)],
    ['Renamed', true],
  );

  await manager.delete(path);
  assert.equal((await operator.get(`/items/${id}`)).photoUpdatedAt, null);
  await assertApiError(operator.request('GET', path), 404, 'NOT_FOUND');
});

test('a refused upload keeps the stored photo, and deleting the item removes it', async () => {
  const {id} = await fixtures.createItem();
  const path = `/items/${id}/photo`;
  const png = await createImage(300, 200).png().toBuffer();
  const jpeg = await createImage(900, 900).jpeg().toBuffer();
  await uploadImage(manager, path, png);
  // The frame header states the height and width, 5 bytes after its marker.
  const oversizedJpeg = Buffer.from(jpeg);
  oversizedJpeg.writeUInt32BE(0x2400_2400, jpeg.indexOf('ffc0', 0, 'hex') + 5);

  for (const [content, mediaType] of [
    [undefined],
    ['photo.png', 'text/plain'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    [await createImage(9, 9).gif().toBuffer()],
    [await createImage(9, 9).webp().toBuffer()],
    [png.subarray(0, png.length / 2)],
    [jpeg.subarray(0, jpeg.length / 2)],
  ]) {
    await assertApiError(
      uploadImage(manager, path, content, mediaType),
      422,
      'IMAGE_UNREADABLE',
    );
  }
  for (const content of [oversizedJpeg, Buffer.alloc(20 * 1024 * 1024 + 1)]) {
    await assertApiError(
      uploadImage(manager, path, content),
      413,
      'IMAGE_TOO_LARGE',
    );
  }

  assert.deepEqual(await readImageProperties(path), [
    'jpeg',
    300,
    200,
    undefined,
  ]);
  await manager.delete(`/items/${id}`);
  assert.deepEqual(await db('item_photos').where({id}), []);
});

test('PDFs carry the logo while the company has one', async () => {
  const path = `/companies/${(await manager.get('/companies')).data[0].id}/logo`;
  const order = await fixtures.createSalesOrder([
    {itemId: (await fixtures.createItem()).id, qtyOrdered: 1},
  ]);
  const readImageWidth = async () =>
    /\/Subtype \/Image[^]*?\/Width (\d+)/.exec(
      (await manager.get(`/sales-orders/${order.id}/pdf`)).toString('latin1'),
    )?.[1];

  await uploadImage(
    manager,
    path,
    await createImage(1440, 400).png().toBuffer(),
  );
  assert.deepEqual(await readImageProperties(path), [
    'png',
    720,
    200,
    undefined,
  ]);
  assert.equal(await readImageWidth(), '720');
  await uploadImage(
    manager,
    path,
    await createImage(300, 100).jpeg().toBuffer(),
  );
  assert.equal(await readImageWidth(), '300');
  await manager.delete(path);
  assert.equal(await readImageWidth(), undefined);
});
