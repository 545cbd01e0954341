import {
  customerRepository,
  supplierRepository,
} from '../../../partners/repository.js';
import {planBins} from './bins.js';
import {planBoms} from './boms.js';
import {planItems} from './items.js';
import {planOpportunities} from './opportunities.js';
import {planPurchaseOrders, planSalesOrders} from './orders.js';
import {createPartnerPlanner} from './partners.js';
import {planRentalUnits} from './rentalUnits.js';
import {planStock} from './stock.js';
import {planTrackingNumbers} from './trackingNumbers.js';

/**
 * `(rows, {db, pool, user, format, report, nameCache, onProgress}) => {counts, writeRecords(trx, onProgress)}` for each
 * entity. `db` is the import's transaction, or `pool` in a dry run.
 */
export const ENTITY_PLANNERS = {
  suppliers: createPartnerPlanner(supplierRepository),
  customers: createPartnerPlanner(customerRepository),
  items: planItems,
  bins: planBins,
  stock: planStock,
  boms: planBoms,
  'purchase-orders': planPurchaseOrders,
  'sales-orders': planSalesOrders,
  opportunities: planOpportunities,
  'rental-units': planRentalUnits,
  'tracking-numbers': planTrackingNumbers,
};
