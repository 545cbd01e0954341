import {defineReportRoute} from './defineReportRoute.js';
import {DELIVERY_REPORT, SUPPLIER_REPORT} from './deliveries.js';
import {FLEET_REPORT} from './fleet.js';
import {SALES_REPORT} from './sales.js';
import {
  AGEING_REPORT,
  DEAD_STOCK_REPORT,
  STOCK_VALUE_REPORT,
  TURNS_REPORT,
  UNCOSTED_STOCK_REPORT,
} from './stock.js';

export const REPORTS = {
  sales: SALES_REPORT,
  deliveries: DELIVERY_REPORT,
  suppliers: SUPPLIER_REPORT,
  'rental-units': FLEET_REPORT,
  'stock-value': STOCK_VALUE_REPORT,
  'stock-turns': TURNS_REPORT,
  'stock-ageing': AGEING_REPORT,
  'dead-stock': DEAD_STOCK_REPORT,
  'uncosted-stock': UNCOSTED_STOCK_REPORT,
};

export default function registerReportRoutes(app) {
  for (const [name, report] of Object.entries(REPORTS)) {
    app.get(`/reports/${name}`, defineReportRoute(app.db, report));
  }
}
