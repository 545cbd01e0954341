/* eslint-env jest */
import {
  act,
  configure,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  pressButton,
  renderApp,
  scanCode,
  signIn,
  signOut,
} from '../dev/app/native/appDriver.jsx';
import {startDemoServer} from '../dev/app/native/startDemoServer.js';
import Card from './components/base/Card.jsx';
import QueryStatus from './components/base/QueryStatus.jsx';
import Touchable from './components/base/Touchable.jsx';
import MenuList from './components/layout/MenuList.jsx';
import modules from './routes/modules.js';
import TileGrid from './screens/main/Home/TileGrid.jsx';

configure({asyncUtilTimeout: 60_000});

const listModuleEntries = name => modules.flatMap(module => module[name] ?? []);
const SCREEN_COMPONENTS = new Set(
  listModuleEntries('screens').map(entry => entry.component),
);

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

/** Returns the `{route, navigation}` props of each screen in the stack, from Home upwards. */
function listScreenProps() {
  return screen.UNSAFE_root.findAll(({type}) => SCREEN_COMPONENTS.has(type), {
    deep: false,
  }).map(element => element.props);
}

/** Returns the tiles and menu rows of the focused screen, and its first pressable card. */
function listLinks() {
  return [
    ...[...listVisible(TileGrid), ...listVisible(MenuList)].flatMap(menu =>
      menu.findAllByType(Touchable),
    ),
    ...listVisible(Card)
      .filter(card => card.props.onPress)
      .slice(0, 1),
  ];
}

/** Follows the links of the focused screen depth first, and records each screen in `paramsByName`. */
async function visitScreens(paramsByName) {
  await waitFor(() => expect(listQueryErrors()).not.toContain(undefined));
  const stack = listScreenProps();
  const {route} = stack.at(-1);
  if (paramsByName.has(route.name)) {
    return;
  }
  paramsByName.set(route.name, route.params);
  for (let index = 0; index < listLinks().length; index += 1) {
    fireEvent.press(listLinks()[index]);
    await visitScreens(paramsByName);
    expect(listQueryErrors()).toEqual([]);
    if (listScreenProps().length > stack.length) {
      await pressButton('Back');
    }
  }
}

/** Returns the route params of the screens that only a button opens, from those of visited screens. */
function deriveScreenParams(paramsByName) {
  const {Bom, Item, PackOrder, Quote, WorkOrder} =
    Object.fromEntries(paramsByName);
  return {
    RecordHistory: {...Item, collection: 'items'},
    UnpickOrder: PackOrder,
    IssueComponents: WorkOrder,
    ReturnComponents: WorkOrder,
    ReportOutput: WorkOrder,
    BomForm: Bom,
    QuoteRevisions: Quote,
  };
}

test('an operator signs in with a server address and receives goods by sled', async () => {
  const item = server.demo.items['NUT-M8'];
  const [order] = server.demo.purchaseOrders;
  const {haptics} = renderApp();
  await signIn(server, 'operator');

  scanCode(order.number);
  await screen.findByText('Scan an item');
  [item.barcode, item.barcode, 'NO-SUCH-CODE', item.barcode].forEach(scanCode);
  await pressButton('Confirm receipt · 3 units');
  await screen.findByText('0 to send');

  const {lines} = await server.getResource(`/purchase-orders/${order.id}`);
  expect(lines.find(line => line.itemId === item.id).qtyReceived).toBe(3);
  expect(haptics.signalError).toHaveBeenCalledTimes(1);
  await signOut();
});

test('every screen renders with native components', async () => {
  renderApp();
  await signIn(server, 'manager');
  const paramsByName = new Map();

  await visitScreens(paramsByName);
  const menuScreenNames = ['menuEntries', 'manageEntries']
    .flatMap(listModuleEntries)
    .map(entry => entry.screen);
  expect(menuScreenNames.filter(name => !paramsByName.has(name))).toEqual([]);

  const screenParams = deriveScreenParams(paramsByName);
  const [{navigation}] = listScreenProps();
  for (const {name} of listModuleEntries('screens')) {
    if (!paramsByName.has(name)) {
      act(() => navigation.navigate(name, screenParams[name]));
      await visitScreens(paramsByName);
      act(() => navigation.popTo('Home'));
    }
  }
  expect(paramsByName.size).toBe(listModuleEntries('screens').length);
  await signOut();
});
