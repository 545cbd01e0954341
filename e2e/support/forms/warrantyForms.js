import {createWarrantyFixtures} from '../../../dev/testing/warrantyFixtures.js';
import {createCode, openScreen} from './formSteps.js';

/** Returns the form table's entries for warranty claims. */
export function listWarrantyForms({manager, fixtures, bin, customer}) {
  const warranties = createWarrantyFixtures({manager, fixtures});
  const sellUnit = () =>
    warranties.sellUnit(createCode(), {bin, customerId: customer.id});
  const correctionMessage = 'This had already been done';

  async function openClaimScreen(app, screen) {
    const {id} = await warranties.openClaim(await sellUnit());
    await openScreen(app, screen, {id});
    return `/warranty-claims/${id}`;
  }

  const ending = {
    label: 'Outcome',
    correctionMessage,
    readValues: async url => [(await manager.get(url)).resolution],
    concurrentEdit: {
      applyChange: url => manager.post(`${url}/cancel`, {}),
      message: 'Someone else changed',
    },
  };

  return [
    {
      name: 'Claim',
      file: 'NewClaimDialog',
      label: 'Fault',
      submitLabel: 'Take unit in',
      correctionMessage,
      async openForm(app) {
        const unit = await sellUnit();
        await openScreen(app, 'Item', {
          id: unit.itemId,
          lotOrSerial: unit.serial,
        });
        await app.pressButton('New claim');
        return unit;
      },
      readValues: async ({itemId}) =>
        (await manager.get(`/warranty-claims?itemId=${itemId}`)).data.map(
          claim => claim.note,
        ),
      concurrentEdit: {
        applyChange: unit => warranties.openClaim(unit),
        message: 'is already in on claim',
      },
    },
    {
      ...ending,
      name: 'Claim repair',
      file: 'ClaimRepairScreen',
      submitLabel: 'Finish repair',
      openForm: app => openClaimScreen(app, 'ClaimRepair'),
    },
    {
      ...ending,
      name: 'Claim credit',
      file: 'ClaimActionDialog',
      submitLabel: 'Issue credit note',
      async openForm(app) {
        const url = await openClaimScreen(app, 'WarrantyClaim');
        await app.pressButton('Credit');
        return url;
      },
    },
  ];
}
