import accounting from '../screens/main/Accounting/index.js';
import batches from '../screens/main/Batches/index.js';
import billing from '../screens/main/Billing/index.js';
import bookings from '../screens/main/Bookings/index.js';
import company from '../screens/main/Company/index.js';
import counts from '../screens/main/Counts/index.js';
import documents from '../screens/main/Documents/index.js';
import exceptions from '../screens/main/Exceptions/index.js';
import exchange from '../screens/main/Exchange/index.js';
import fulfilment from '../screens/main/Fulfilment/index.js';
import home from '../screens/main/Home/index.js';
import integrations from '../screens/main/Integrations/index.js';
import inventory from '../screens/main/Inventory/index.js';
import invoices from '../screens/main/Invoices/index.js';
import items from '../screens/main/Items/index.js';
import journal from '../screens/main/Journal/index.js';
import labels from '../screens/main/Labels/index.js';
import lots from '../screens/main/Lots/index.js';
import manage from '../screens/main/Manage/index.js';
import overview from '../screens/main/Overview/index.js';
import pallets from '../screens/main/Pallets/index.js';
import partners from '../screens/main/Partners/index.js';
import planning from '../screens/main/Planning/index.js';
import pricing from '../screens/main/Pricing/index.js';
import production from '../screens/main/Production/index.js';
import purchasing from '../screens/main/Purchasing/index.js';
import putAway from '../screens/main/PutAway/index.js';
import rentals from '../screens/main/Rentals/index.js';
import replenishment from '../screens/main/Replenishment/index.js';
import reports from '../screens/main/Reports/index.js';
import reservations from '../screens/main/Reservations/index.js';
import returns from '../screens/main/Returns/index.js';
import sales from '../screens/main/Sales/index.js';
import scanner from '../screens/main/Scanner/index.js';
import search from '../screens/main/Search/index.js';
import sharedDevices from '../screens/main/SharedDevices/index.js';
import stock from '../screens/main/Stock/index.js';
import transfers from '../screens/main/Transfers/index.js';
import warehouses from '../screens/main/Warehouses/index.js';
import warranties from '../screens/main/Warranties/index.js';

/**
 * The feature modules, in the order of their tiles. A module is an object of lists, and each list
 * entry has a `permission`. Labels are i18next keys.
 *
 * - `screens`: `{name, component, fallbackScreen, requiredParams}`. Route params are strings, because they
 *   appear in the browser's URL. A URL without `requiredParams` (default `['id']`) opens `fallbackScreen`.
 *   The side menu marks the entry of `parentScreen`, by default `fallbackScreen`, or of its ancestor.
 * - `menuEntries`, Home's tiles and the side menu's rows: `{section, position, label, icon, screen, params,
 *   isWideOnly, getCount({state, today, workCounts}), isCountUrgent, countsUrl}`. SideMenu lists the
 *   sections. `workCounts` is the response of `countsUrl`, by default `/work-counts`.
 * - `manageEntries`: `{section, label, description, icon, screen, params, countName}`; `section` is
 *   `decisions`, `work`, `records`, `settings` or `data`, and `countName` a key of `GET /work-counts`.
 *   An entry of either menu with `isVisible(state)` is shown only while that is true.
 *   With a `feature` (featureUsage.js) that is not in use, it moves to More features, and a Home entry is hidden.
 * - `reportEntries`, the rows of Reports: `{section, name, icon, screen}`, with the texts `reports:reports.<name>`.
 * - `scanTargets`: `{getRoute(resolution, state), priority}`; `getRoute` returns `[screen, params]` for
 *   a scan on Home, or a falsy value. The lowest `priority` (default 0) is asked first. With
 *   `acceptsRemote`, a target is also asked for documents that only the server holds.
 * - `searchKinds`: `{kind, position, icon, describeRecord(record, context), getRoute(record, context)}` for the
 *   results of `GET /search`, headed `search:kinds.<kind>`. `describeRecord` returns `{title, detail, status,
 *   figure}`; `context` is that of useModuleContext. With `listTexts(record)`, the replica's collection `kind`,
 *   or else `listRecords(state)`, is searched offline.
 * - A wide Home's `homePanels` (WorkPanel), `homeFigures` (`{label, screen, params, getCount}`) and
 *   `homeActions` (`{label, icon, screen}`), ordered by `position`. A manager has the entries of every role,
 *   and therefore not those with `isSecondary`. `excludedPermission` hides an entry from its holders.
 * - Slots, `{component}`, rendered by ModuleSlot with these props:
 *   `headerItems`, `homeStatus` and `homeNotices` (none), `receiveActions` (`isCompact`), `scannerSettingsSections` (none),
 *   `itemActions` (`item`), `lotActions` (`item`, `lotOrSerial`), `binActions` (`bins`),
 *   `cartonActions` (`order`, `carton`), `newStockActions` (`lines`), `palletActions` (`palletCode`, or none for new pallets),
 *   `pickListHeader`, `pickListActions` and `toteActions` (none),
 *   `pickActions`, `shipActions`, `salesOrderActions`, `salesOrderNotices` and `purchaseOrderActions` (`order`),
 *   `invoiceTables` (`customerId` or `sourceId`),
 *   `deviceChecks` (`results` and `onResult` of DeviceCheckCard),
 *   `userSections` (`account`, `losesAccess`),
 *   `lotSections` (`item`, `lotOrSerial`), `customerSections` (`customerId`),
 *   `quoteActions` (`quote`, `revision`), `<list screen>BulkActions` (`selection`).
 */
export default [
  search,
  home,
  scanner,
  labels,
  purchasing,
  putAway,
  fulfilment,
  batches,
  inventory,
  replenishment,
  transfers,
  counts,
  production,
  sales,
  invoices,
  reservations,
  returns,
  documents,
  rentals,
  bookings,
  billing,
  warranties,
  planning,
  items,
  pallets,
  stock,
  lots,
  overview,
  journal,
  accounting,
  reports,
  manage,
  exceptions,
  warehouses,
  partners,
  pricing,
  company,
  sharedDevices,
  exchange,
  integrations,
];
