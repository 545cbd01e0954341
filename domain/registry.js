import batches from './features/batches/index.js';
import company from './features/company/index.js';
import counts from './features/counts/index.js';
import exceptions from './features/exceptions/index.js';
import fulfilment from './features/fulfilment/index.js';
import integrations from './features/integrations/index.js';
import inventory from './features/inventory/index.js';
import invoices from './features/invoices/index.js';
import items from './features/items/index.js';
import journal from './features/journal/index.js';
import pallets from './features/pallets/index.js';
import partners from './features/partners/index.js';
import planning from './features/planning/index.js';
import pricing from './features/pricing/index.js';
import production from './features/production/index.js';
import purchasing from './features/purchasing/index.js';
import rentals from './features/rentals/index.js';
import replenishment from './features/replenishment/index.js';
import reports from './features/reports/index.js';
import returns from './features/returns/index.js';
import sales from './features/sales/index.js';
import subscriptions from './features/subscriptions/index.js';
import transfers from './features/transfers/index.js';
import warehouses from './features/warehouses/index.js';
import warranties from './features/warranties/index.js';

/** The features that declare `records` (common/defineRecord.js) or transaction `handlers`. */
export const FEATURES = [
  company,
  warehouses,
  items,
  partners,
  pricing,
  inventory,
  counts,
  pallets,
  replenishment,
  purchasing,
  sales,
  fulfilment,
  batches,
  production,
  transfers,
  planning,
  returns,
  warranties,
  rentals,
  subscriptions,
  invoices,
  journal,
  reports,
  exceptions,
  integrations,
];
