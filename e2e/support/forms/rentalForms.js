import {createRentalFixtures} from '../../../dev/testing/rentalFixtures.js';
import {createCode, openScreen} from './formSteps.js';

const DATES = ['2999-02-01', '2999-03-01'];
const OTHER_DATE = '2999-04-01';

/** Returns the form table's entries for the dialogs of a rental unit. */
export function listRentalForms(context) {
  const {manager, fixtures, customer, bin} = context;
  const {createUnit, getUnit, buildCheckOut, buildCheckIn} =
    createRentalFixtures(context);
  const checkOutUnit = (unit, renter = customer) =>
    manager.postTransaction(buildCheckOut(unit, renter));
  const createAction = (name, body) => unit =>
    manager.post(`/rental-units/${unit.serial}/${name}`, body);
  const startRepair = createAction('start-repair', {conditionNote: 'Worn'});
  const conditionField = {label: 'Condition', field: 'conditionNote'};

  function defineDialog({
    name,
    field,
    prepareUnit,
    fillRequired,
    applyChange,
    ...entry
  }) {
    return {
      name,
      file: 'UnitActionDialog',
      async openForm(app) {
        const unit = await createUnit(createCode());
        await prepareUnit?.(unit);
        await openScreen(app, 'RentalUnit', {id: unit.id});
        await app.pressButton(name);
        await fillRequired?.(app);
        return unit;
      },
      readValues: async unit => [(await getUnit(unit))[field]],
      concurrentEdit: applyChange && {
        applyChange,
        message: 'Someone else has changed',
      },
      ...entry,
    };
  }

  return [
    defineDialog({
      name: 'Renew cover',
      label: 'Warranty ends',
      field: 'warrantyEnd',
      values: DATES,
      applyChange: createAction('renew', {subscriptionEnd: OTHER_DATE}),
    }),
    defineDialog({
      name: 'Extend',
      label: 'Due date',
      field: 'dueDate',
      values: DATES,
      prepareUnit: checkOutUnit,
      async applyChange(unit) {
        await manager.postTransaction(buildCheckIn(unit));
        await checkOutUnit(unit);
      },
    }),
    defineDialog({
      name: 'Send to repair',
      ...conditionField,
      applyChange: startRepair,
    }),
    defineDialog({
      name: 'Return from repair',
      ...conditionField,
      prepareUnit: startRepair,
      applyChange: createAction('finish-repair', {conditionNote: 'Good'}),
    }),
    defineDialog({
      name: 'Check out',
      file: 'CheckOutDialog',
      target: 'queue',
      label: 'Due date',
      field: 'dueDate',
      values: DATES,
      submitLabel: 'Check out',
      fillRequired: app => app.chooseOption('Customer', customer.name),
      concurrentEdit: {
        async applyChange(unit, app) {
          await startRepair(unit);
          await app.waitForText('In repair');
        },
        message: 'is in repair.',
      },
    }),
    defineDialog({
      name: 'Check in',
      file: 'ConditionDialog',
      target: 'queue',
      ...conditionField,
      submitLabel: 'Check in',
      prepareUnit: checkOutUnit,
      concurrentEdit: {
        async applyChange(unit, app) {
          const nextCustomer = await fixtures.createCustomer();
          await manager.postTransaction(buildCheckIn(unit));
          await checkOutUnit(unit, nextCustomer);
          await app.waitForText(nextCustomer.name);
        },
        message: 'has already been checked in',
      },
    }),
    defineDialog({
      name: 'Add to fleet',
      file: 'EnrolDialog',
      label: 'Warranty ends',
      field: 'warrantyEnd',
      values: DATES,
      submitLabel: 'Add to fleet',
      async openForm(app) {
        const item = await fixtures.createItem({tracking: 'serial'});
        const serial = createCode();
        await fixtures.addStock(item, bin, 1, {lotOrSerial: serial});
        await openScreen(app, 'EnrolUnits', {itemId: item.id});
        await app.pressButton(serial, 'checkbox');
        await app.pressButton('Add to fleet');
        return {itemId: item.id, serial};
      },
      concurrentEdit: {
        applyChange: unit => manager.post('/rental-units', unit),
        message: 'is already in the rental fleet',
      },
    }),
  ];
}
