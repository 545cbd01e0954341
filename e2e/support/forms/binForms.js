import {openScreen} from './formSteps.js';

/** Returns the form table's entries for the warehouse layout and the pick face limits. */
export function listBinForms({manager, fixtures, item}) {
  const warehouseUrl = `/warehouses/${manager.user.warehouseId}`;
  const layout = {
    aisleSpacing: 3,
    aisleLength: 20,
    depotAisle: 1,
    crossAislePositions: [],
  };
  let binId;

  async function createBinParams() {
    binId = (await fixtures.createBin()).id;
    return {binId, itemId: item.id};
  }

  return [
    {
      name: 'Warehouse layout',
      file: 'WarehouseLayoutScreen',
      label: 'Aisle length (m)',
      values: ['31', '32'],
      async openForm(app) {
        const {version} = await manager.get(warehouseUrl);
        await manager.patch(warehouseUrl, {version, layout});
        await openScreen(app, 'WarehouseLayout');
        return warehouseUrl;
      },
      readValues: async () => [
        String((await manager.get(warehouseUrl)).layout.aisleLength),
      ],
      concurrentEdit: {otherChange: {name: 'Renamed warehouse'}},
    },
    {
      name: 'Pick face',
      file: 'PickFaceFormScreen',
      label: 'Maximum',
      values: ['31', '32'],
      async openForm(app) {
        await openScreen(app, 'PickFaceForm', await createBinParams());
        await app.fillField('Minimum', '1');
      },
      readValues: async () =>
        (await manager.get(`/pick-faces?binId=${binId}`)).data.map(({maxQty}) =>
          String(maxQty),
        ),
      concurrentEdit: {
        otherChange: {minQty: 2},
        async openForm(app) {
          const {id} = await manager.post('/pick-faces', {
            ...(await createBinParams()),
            minQty: 1,
            maxQty: 9,
          });
          await openScreen(app, 'PickFaceForm', {id});
          return `/pick-faces/${id}`;
        },
      },
    },
  ];
}
