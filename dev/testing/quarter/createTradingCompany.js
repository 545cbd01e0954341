import {createProductionFixtures} from '../productionFixtures.js';
import {createTransferFixtures} from '../transferFixtures.js';
import {CASE_QTY, createPurchaseActions} from './purchaseActions.js';
import ReferenceBooks from './ReferenceBooks.js';
import {createSalesActions, TAX_RATE_PCT} from './salesActions.js';
import {createStockActions} from './stockActions.js';

/**
 * Returns `actions` that each post random work of a `date` through the API, and add what it should cause to `books`,
 * `documents` and `billedAmounts`. An action returns false when it has nothing to work on.
 */
export async function createTradingCompany(backend, random) {
  const {manager, fixtures} = backend;
  const {drawInteger, drawElement} = random;
  const production = createProductionFixtures(manager);
  const transfers = await createTransferFixtures(backend);
  const bin = await fixtures.createBin();
  const createItem = () =>
    fixtures.createItem({packs: [{name: 'Case', qty: CASE_QTY}]});
  const parts = [await createItem(), await createItem()];
  const product = await createItem();
  await production.releaseBom(
    product,
    parts.map(part => [part, 2]),
  );
  const taxCode = await manager.post('/tax-codes', {
    name: 'City',
    ratePct: TAX_RATE_PCT,
  });
  const customer = await fixtures.createCustomer({taxCodeId: taxCode.id});

  const books = new ReferenceBooks();
  const [documents, billedAmounts] = [[], []];
  const queues = {
    deliveries: [],
    receipts: [],
    backorders: [],
    shipments: [],
    transfers: [],
  };
  // What `bin` holds beyond the quantity of backorders.
  const freeQtys = new Map([...parts, product].map(item => [item, 0]));
  const addFreeQty = (item, qty) =>
    freeQtys.set(item, freeQtys.get(item) + qty);
  const drawStockedItem = minQty =>
    drawElement(
      [...freeQtys.keys()].filter(item => freeQtys.get(item) >= minQty),
    );
  const drawMoney = () => drawInteger(100, 4000) / 100;
  const getTime = date => `${date}T12:00:00Z`;
  const postWork = (date, transaction) =>
    manager.postTransaction({createdAt: getTime(date), ...transaction});
  const createQueueAction = (name, action) => date =>
    queues[name].length > 0 && action(date, queues[name].shift());

  const company = {
    manager,
    fixtures,
    production,
    transfers,
    random,
    bin,
    parts,
    product,
    customer,
    books,
    documents,
    billedAmounts,
    queues,
    freeQtys,
    addFreeQty,
    drawStockedItem,
    drawMoney,
    getTime,
    postWork,
    createQueueAction,
  };
  const actions = {
    ...createPurchaseActions(company),
    ...createStockActions(company),
    ...createSalesActions(company),
  };
  return {actions, books, documents, billedAmounts};
}
