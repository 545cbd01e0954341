import {createBookingFixtures} from '../../../dev/testing/bookingFixtures.js';
import {openScreen} from './formSteps.js';

/** Returns the form table's entries for bookings and subscriptions. */
export function listBookingForms(context) {
  const {manager, customer, item} = context;
  const {createFleet, buildBooking, getDate} = createBookingFixtures(context);
  const createBooking = async () =>
    manager.post(
      '/rental-bookings',
      buildBooking((await createFleet(1))[0], customer, [1, 2]),
    );
  const createSubscription = () =>
    manager.post('/subscriptions', {
      customerId: customer.id,
      startDate: getDate(1),
      intervalMonths: 1,
      lines: [{itemId: item.id, qty: 1}],
    });

  const createOpener = (path, screen, createRecord) => async app => {
    const {id} = await createRecord();
    await openScreen(app, screen, {id});
    return `${path}/${id}`;
  };
  const createNoteReader = path => async () =>
    (await manager.get(path)).data.map(({note}) => note);

  return [
    {
      name: 'Booking',
      file: 'BookingFormScreen',
      label: 'Note',
      openForm: createOpener('/rental-bookings', 'BookingForm', createBooking),
      readValues: createNoteReader('/rental-bookings'),
      concurrentEdit: {otherChange: {depositAmount: 50}},
    },
    {
      name: 'Subscription',
      file: 'SubscriptionFormScreen',
      label: 'Note',
      async openForm(app) {
        await openScreen(app, 'SubscriptionForm');
        await app.chooseOption('Customer', customer.name);
        await app.chooseOption('Add item', item.name);
        await app.waitForText('$5.00');
      },
      readValues: createNoteReader('/subscriptions'),
      concurrentEdit: {
        otherChange: {intervalMonths: 3},
        openForm: createOpener(
          '/subscriptions',
          'SubscriptionForm',
          createSubscription,
        ),
      },
    },
    {
      name: 'Booking cancellation',
      file: 'CancelRecordButton',
      submitLabel: 'Cancel booking',
      values: ['cancelled'],
      async openForm(app) {
        const url = await createOpener(
          '/rental-bookings',
          'RentalBooking',
          createBooking,
        )(app);
        await app.pressButton('Cancel booking');
        await app.page.getByRole('dialog').waitFor();
        return url;
      },
      readValues: async url => [(await manager.get(url)).status],
      concurrentEdit: {applyChange: url => manager.post(`${url}/cancel`)},
    },
  ];
}
