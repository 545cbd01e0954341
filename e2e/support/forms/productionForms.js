import {createProductionFixtures} from '../../../dev/testing/productionFixtures.js';
import {openScreen} from './formSteps.js';

/** Returns the form table's entries for the dialogs of a work order. */
export function listProductionForms({manager, fixtures, item}) {
  const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
  const readOrder = ({id}) => manager.get(`/work-orders/${id}`);

  const createOpener = buttonLabel => async app => {
    const product = await fixtures.createItem();
    await releaseBom(product, [[item, 1]]);
    const order = await releaseWorkOrder(product, 5, {isBackflushed: true});
    await openScreen(app, 'WorkOrder', {id: order.id});
    // This button needs the product in the replica.
    await app.findButton('Build 5').waitFor();
    await app.pressButton(buttonLabel);
    return order;
  };

  return [
    {
      name: 'Build',
      file: 'BuildDialog',
      target: 'queue',
      label: 'Quantity made',
      values: [2],
      submitLabel: 'Confirm build',
      openForm: createOpener('Build 5'),
      readValues: async order => [(await readOrder(order)).qtyCompleted],
    },
    {
      name: 'Report scrap',
      file: 'ScrapButton',
      target: 'queue',
      label: 'Reason',
      submitLabel: 'Save scrap',
      openForm: createOpener('Report scrap'),
      readValues: async order =>
        (await readOrder(order)).scrapLines.flatMap(({qty, reason}) =>
          Array(qty).fill(reason),
        ),
    },
  ];
}
