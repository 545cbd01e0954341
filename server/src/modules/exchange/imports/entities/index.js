import {
  customerRepository,
  supplierRepository,
} from '../../../partners/repository.js';
import {planBins} from './bins.js';
import {getParentKey, planBoms} from './boms.js';
import {planItems} from './items.js';
import {getOpportunityKey, planOpportunities} from './opportunities.js';
import {getNumberKey, planPurchaseOrders, planSalesOrders} from './orders.js';
import {createPartnerPlanner} from './partners.js';
import {planPriceLists} from './priceLists.js';
import {planRentalUnits} from './rentalUnits.js';
import {planReorderPoints} from './reorderPoints.js';
import {getSkuKey, planStock} from './stock.js';
import {planTrackingNumbers} from './trackingNumbers.js';

/**
 * `(rows, context) => {counts, totals, writeRecords(onProgress)}` for each entity. A planner does
 * not modify `rows`. runImport.js builds the context. Checks read the pool `db`; a dry run has no `trx`.
 */
export const ENTITY_PLANNERS = {
  suppliers: createPartnerPlanner(supplierRepository),
  customers: createPartnerPlanner(customerRepository),
  items: planItems,
  'price-lists': planPriceLists,
  bins: planBins,
  stock: planStock,
  'reorder-points': planReorderPoints,
  boms: planBoms,
  'purchase-orders': planPurchaseOrders,
  'sales-orders': planSalesOrders,
  opportunities: planOpportunities,
  'rental-units': planRentalUnits,
  'tracking-numbers': planTrackingNumbers,
};

/** Returns the function that gives equal keys to rows that are imported together or not at all, if `entity` has such rows. */
export function getRecordKeyFunction(entity, options, format) {
  // In an outside product's export, later rows of a group cannot be read without its first.
  if (format?.groupColumn) {
    return row => row[format.groupColumn];
  }
  return {
    stock: options.otherStock === 'replace' ? getSkuKey : undefined,
    boms: getParentKey,
    'purchase-orders': getNumberKey,
    'sales-orders': getNumberKey,
    opportunities: getOpportunityKey,
    'tracking-numbers': getNumberKey,
  }[entity];
}
