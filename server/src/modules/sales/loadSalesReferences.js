import {compact} from 'es-toolkit';
import {indexReferences} from '../../records/references.js';
import {itemRepository} from '../items/repository.js';
import {findItems, lockItems} from '../ledger/queries/lockItems.js';
import {customerRepository} from '../partners/repository.js';
import {
  createSalesPricing,
  findListPrices,
  loadTaxSettings,
} from '../pricing/service.js';
import {listWarehouseScopes} from '../warehouses/scope.js';

/** Returns the `{getCustomer, getItem, pricing}` that `edits` of sales documents, `[{before, changes}]`, need. */
export async function loadSalesReferences(trx, edits) {
  const documents = compact(
    edits.flatMap(({before, changes}) => [before, changes]),
  );
  const itemIds = documents.flatMap(({lines = []}) =>
    lines.map(line => line.itemId),
  );
  const [customers, items, taxSettings] = await Promise.all([
    customerRepository.findByIds(
      trx,
      compact(documents.map(({customerId}) => customerId)),
      // The foreign key would otherwise wait for this lock while `trx` holds the items and the number counter.
      {sharedLock: edits.some(({before}) => !before)},
    ),
    edits.some(({changes}) => changes.lines)
      ? lockItems(trx, itemIds)
      : findItems(trx, itemIds),
    loadTaxSettings(trx),
    // The promises of a new order then need no round trip.
    listWarehouseScopes(trx),
  ]);
  const prices = await findListPrices(
    trx,
    itemIds,
    compact(customers.map(customer => customer.priceListId)),
  );
  return {
    getCustomer: indexReferences(customerRepository, customers),
    getItem: indexReferences(itemRepository, items),
    pricing: createSalesPricing({items, prices, ...taxSettings}),
  };
}
