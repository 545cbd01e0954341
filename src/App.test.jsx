/* eslint-env jest */
import {
  act,
  configure,
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {
  pressButton,
  renderApp,
  scanCode,
  signIn,
  signOut,
} from '../dev/app/native/appDriver.jsx';
import {startDemoServer} from '../e2e/support/screens/startDemoServer.js';
import QueryStatus from './components/base/QueryStatus.jsx';
import modules from './routes/modules.js';

configure({asyncUtilTimeout: Number(process.env.ACTION_TIMEOUT_MS ?? 60_000)});

const SCREENS = modules.flatMap(module => module.screens ?? []);
const HomeScreen = SCREENS.find(({name}) => name === 'Home').component;

let server;

beforeAll(async () => {
  // Responses and timers update the app at any time, outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startDemoServer();
});
afterAll(() => server.close());

// An error boundary hides a render error from the test, but React logs it.
beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});
afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

function listVisible(component) {
  return screen
    .UNSAFE_queryAllByType(component)
    .filter(element => !isHiddenFromAccessibility(element));
}

/** Returns the error of each visible query without data, or undefined for one that is loading. */
function listQueryErrors() {
  return listVisible(QueryStatus).map(({props}) => props.query.error);
}

test('an operator signs in with a server address and receives goods by sled', async () => {
  const item = server.demo.items['NUT-M8'];
  const [order] = server.demo.purchaseOrders;
  const {haptics, playTone} = renderApp();
  await signIn(server, 'operator');

  scanCode(order.number);
  await screen.findByText('Scan an item');
  [item.barcode, item.barcode, 'NO-SUCH-CODE', item.barcode].forEach(scanCode);
  await pressButton('Confirm receipt · 3 units');
  await screen.findByText('0 to send');

  const {lines} = await server.getResource(`/purchase-orders/${order.id}`);
  expect(lines.find(line => line.itemId === item.id).qtyReceived).toBe(3);
  expect(haptics.signalError).toHaveBeenCalledTimes(1);
  expect(playTone.mock.calls.flat()).toEqual([
    'accepted',
    'accepted',
    'accepted',
    'refused',
    'accepted',
    'finished',
  ]);
  await signOut();
});

test.each([
  ['phone', {width: 390, height: 844}],
  ['tablet', {width: 1180, height: 820}],
])(
  'every screen renders with native components on a %s',
  async (deviceKind, size) => {
    Dimensions.set({window: {...size, scale: 2, fontScale: 1}});
    renderApp();
    await signIn(server, 'manager');
    const {navigation} = screen.UNSAFE_getByType(HomeScreen).props;
    const failedNames = [];

    for (const {name} of SCREENS) {
      act(() => navigation.navigate(name, server.demo.paramsByScreen[name]));
      await waitFor(() => expect(listQueryErrors()).not.toContain(undefined), {
        interval: 10,
      });
      const {routes} = navigation.getState();
      if (routes.at(-1).name !== name || listQueryErrors().length > 0) {
        failedNames.push(name);
      }
      act(() => navigation.popTo('Home'));
    }

    expect(failedNames).toEqual([]);
    await signOut();
  },
);
