import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import accounting from './en/accounting.json';
import auth from './en/auth.json';
import badges from './en/badges.json';
import batches from './en/batches.json';
import billing from './en/billing.json';
import bookings from './en/bookings.json';
import common from './en/common.json';
import counts from './en/counts.json';
import documents from './en/documents.json';
import errors from './en/errors.json';
import exceptions from './en/exceptions.json';
import exchange from './en/exchange.json';
import fulfilment from './en/fulfilment.json';
import home from './en/home.json';
import integrations from './en/integrations.json';
import inventory from './en/inventory.json';
import invoices from './en/invoices.json';
import items from './en/items.json';
import journal from './en/journal.json';
import labels from './en/labels.json';
import lists from './en/lists.json';
import lots from './en/lots.json';
import manage from './en/manage.json';
import overview from './en/overview.json';
import partners from './en/partners.json';
import planning from './en/planning.json';
import pricing from './en/pricing.json';
import production from './en/production.json';
import purchasing from './en/purchasing.json';
import receive from './en/receive.json';
import rentals from './en/rentals.json';
import replenishment from './en/replenishment.json';
import reports from './en/reports.json';
import reservations from './en/reservations.json';
import returns from './en/returns.json';
import sales from './en/sales.json';
import scan from './en/scan.json';
import search from './en/search.json';
import transfers from './en/transfers.json';
import warranties from './en/warranties.json';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes rendered text.
  interpolation: {escapeValue: false},
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) =>
    console.error(`Missing translation ${namespace}:${key}`),
  resources: {
    en: {
      accounting,
      auth,
      badges,
      batches,
      billing,
      bookings,
      common,
      counts,
      inventory,
      exchange,
      documents,
      errors,
      exceptions,
      fulfilment,
      home,
      integrations,
      invoices,
      items,
      journal,
      labels,
      lists,
      lots,
      manage,
      overview,
      partners,
      planning,
      pricing,
      production,
      purchasing,
      receive,
      rentals,
      replenishment,
      reservations,
      reports,
      returns,
      sales,
      scan,
      search,
      transfers,
      warranties,
    },
  },
});

export default i18n;
