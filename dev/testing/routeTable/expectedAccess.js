import {mapValues} from 'es-toolkit';

// Who may use what, stated independently of the routes' configuration and of domain/common/roles.js.
// A route that is missing here fails the tests.

export const STAFF_ROLES = [
  'operator',
  'production',
  'sales',
  'rental',
  'supervisor',
  'buyer',
  'accountant',
];

/** Each role is in one combination. */
export const ROLE_COMBINATIONS = [
  ['operator', 'accountant'],
  ['sales', 'buyer'],
  ['production', 'rental', 'supervisor'],
];

/** Keys name the roles besides `manager` and those of DELEGATED_PATTERNS. `{a,b}` lists alternatives, as in a shell. */
const ROUTE_PATTERNS = {
  public: `
    GET /{docs,health,openapi.json}
    GET /docs/{json,yaml,static/*,static/index.html,static/swagger-initializer.js}
    POST /auth/{badge,device,request,verify}`,
  [STAFF_ROLES.join(' ')]: `
    POST /serials/lookup
    GET /item-categories
    GET /{bins,companies,items}{,/:id,/:id/history}
    GET /{documents,ledger-entries,stock-balances,sync,work-counts}
    GET /search
    GET /pallets/:code
    GET /availability
    {GET,POST} /saved-views
    DELETE /saved-views/:id
    GET /items/:id/{photo,projection,stock-summary}
    GET /companies/:id/logo
    POST /recovery/{missing,resend}
    POST /{auth/logout,discarded-stock-txns,stock-txns,stock-txns/batch,sync}`,
  operator: `
    GET /purchase-orders{,/:id,/:id/history}
    GET /transfer-orders{,/pdf,/:id,/:id/history,/:id/pdf}
    GET /pick-batches{,/:id,/:id/history,/:id/pdf,/pdf}
    POST /pick-batches/{next,:id/claim,:id/release}
    POST /{purchase,sales}-orders/:id/prepare-return`,
  'operator production supervisor': `
    POST /stock-txns/:id/badge-approval`,
  'operator sales': `
    GET /sales-orders{,/:id,/:id/history,/:id/pick-list,/:id/packing-slip}
    GET /sales-orders/{pick-list,packing-slip}`,
  production: `
    GET /{bom-revisions,work-orders}{,/:id,/:id/history}
    GET /bom-revisions/:id/tree
    GET /items/:id/{bom-revisions,where-used}`,
  sales: `
    GET /{opportunities,quotes}{,/:id,/:id/history}
    GET /quotes/:id/{email,pdf,revisions,revisions/:revision}
    GET /{sales-demand,sales-orders/:id/pdf}
    POST /{opportunities,quotes,sales-orders}
    POST /{opportunities/:id/quote,sales-orders/:id/cancel}
    POST /quotes/:id/{email,send,accept,reject,convert}
    PATCH /{opportunities,quotes,sales-orders}/:id
    PUT /{opportunities,sales-orders}/external/:externalId
    POST /sales-orders/:id/{hold,resume}
    PUT /quotes/:id
    GET /subscriptions{,/:id,/:id/history}
    POST /subscriptions{,/:id/cancel,/:id/waive}
    PATCH /subscriptions/:id
    GET /customers/:id/returns
    GET /invoices{,/pdf,/:id,/:id/history,/:id/pdf}
    {GET,POST} /invoices/:id/email
    GET /items/:id/warehouses
    GET /reports/{deliveries,sales}
    GET /price-lists{,/:id,/:id/history}
    POST /sales-orders/:id/complete
    {GET,POST} /sales-orders/:id/email
    GET /{quotes,sales-orders}/pdf
    DELETE /opportunities/:id`,
  'sales rental': `
    GET /{sold-units,warranty-claims}
    GET /warranty-claims/:id{,/history}
    POST /warranty-claims{,/:id/repair,/:id/replace,/:id/cancel}
    GET /customers{,/:id,/:id/history,/:id/usages}
    GET /tax-codes{,/:id,/:id/history}
    POST /customers{,/:id/restore}
    {PATCH,DELETE} /customers/:id
    PUT /customers/external/:externalId`,
  rental: `
    POST /warranty-claims/:id/lend
    GET /rental-units{,/:serial,/:serial/history}
    GET /rental-checkouts/:id/pdf
    GET /rental-{availability,timeline}
    GET /rental-bookings{,/:id,/:id/history,/:id/pdf,/pdf}
    POST /rental-bookings{,/:id/cancel}
    PATCH /rental-bookings/:id
    POST /rental-units{,/batch}
    POST /rental-units/:serial/{extend,renew,start-repair,finish-repair}
    DELETE /rental-units/:serial`,
  manager: `
    GET /{api-keys,suppliers,users,warehouses,webhooks}{,/:id,/:id/history}
    GET /{discarded-stock-txns,stock-txns,stock-txns/:id,purchase-orders/:id/pdf,time-zones}
    GET /exports/{:entity,ledger,shipstation-orders,shipstation-orders/summary,valuation}
    GET /{mail-status,purchase-orders/:id/email}
    GET /exports/{xero,quickbooks}-{invoices,bills}{,/files}
    GET /imports/{:entity/template,progress/:id}
    GET /{lots,lots/history,trace,trace/customers,valuation,valuation/totals}
    GET /overview/{activity,devices,late,orders,quotes,shortages,stock-value,transactions}
    GET /{items,suppliers}/:id/usages
    GET /pick-batches/summary
    GET /device-enrolments{,/:id,/:id/history}
    POST /{device-enrolments,device-enrolments/:id/revoke,users/:id/badge/unlock}
    {GET,POST,DELETE} /users/:id/badge
    GET /reports/warranty-claims
    POST /warranty-claims/:id/{cover,credit}
    POST /pick-batches/{plan,:id/assign,:id/cancel}
    GET /sales-orders/:id/priority-impact
    POST /sales-orders/:id/{prioritize,deprioritize}
    GET /{purchase-orders/pdf,stock-movements}
    GET /planning{,/requirements,/requirements/:id/demands}
    GET /stock-exceptions{,/:id,/:id/history}
    GET /webhooks/:id/{secret,deliveries,deliveries/:deliveryId}
    POST /{bins,bom-revisions,items,purchase-orders,suppliers,users,warehouses,webhooks,work-orders}
    POST /{api-keys,api-keys/:id/revoke,bins/range,imports/:entity,planning/drafts}
    POST /{bins,items,suppliers}/:id/restore
    GET /pick-faces{,/:id,/:id/history}
    POST /pick-faces
    GET /{billing-runs/due,reports/rental-units}
    POST /billing-runs
    GET /{count-accuracy,count-classes,item-classes,stock-txns/:id/preview}
    GET /count-programmes{,/:id,/:id/history}
    POST /{count-classes/refresh,count-programmes,count-programmes/:id/close}
    PATCH /count-programmes/:id
    {PATCH,DELETE} /pick-faces/:id
    POST /{api-keys/:id/take-over,mail-status/test}
    POST /{bom-revisions/:id/release,items/:id/bom-revisions}
    POST /{discarded-stock-txns/:id/review,stock-txns/:id/approve,stock-txns/:id/decline}
    POST /imports/:entity/refused-rows
    GET /recovery
    POST /recovery/confirm
    POST /{lots,trace}/{hold,release}
    POST /purchase-orders/:id/{email,open,close}
    POST /{lots/expiry,stock-exceptions/:id/resolve}
    POST /webhooks/:id/{rotate-secret,test,deliveries/:deliveryId/resend}
    POST /work-orders/:id/{release,unrelease}
    PATCH /companies/:id
    GET /suppliers/:id/on-time-rate
    POST /{planning/transfers,transfer-orders,transfer-orders/:id/cancel}
    PATCH /transfer-orders/:id
    PUT /items/:id/warehouses/:warehouseId
    GET /{accounts,journal,journal/entries,landed-costs/receipts,periods,periods/unsynced-devices}
    GET /reports/{dead-stock,stock-ageing,stock-turns,stock-value,suppliers,uncosted-stock}
    POST /{landed-costs,periods/close}
    PUT /accounts/:account
    POST /invoices/:id/credit-notes
    GET /accounting-exports{,/pending,/:id,/:id/history,/:id/files/:part}
    POST /accounting-exports{,/statements}
    GET /purchase-orders/:id/receipt-lines
    POST /{price-lists,tax-codes}
    {PATCH,DELETE} /{price-lists,tax-codes}/:id
    {PUT,DELETE} /{companies/:id/logo,items/:id/photo}
    PUT /suppliers/external/:externalId
    {PATCH,DELETE} /{bins,bom-revisions,items,purchase-orders,suppliers,users,warehouses,webhooks,work-orders}/:id`,
};

/** The routes above that these roles may use too. An accountant may also read all but ADMINISTRATION_READS. */
const DELEGATED_PATTERNS = {
  supervisor: `
    GET /pick-batches{,/:id,/:id/history,/:id/pdf,/pdf,/summary}
    POST /pick-batches/{next,plan,:id/claim,:id/release,:id/assign,:id/cancel}
    GET /sales-orders{,/:id,/:id/history,/:id/pick-list,/:id/packing-slip,/pick-list,/packing-slip}
    GET /{count-programmes,stock-exceptions,users}{,/:id,/:id/history}
    GET /{count-accuracy,count-classes,item-classes,stock-txns/:id/preview}
    POST /{count-classes/refresh,count-programmes,count-programmes/:id/close}
    PATCH /count-programmes/:id
    POST /{stock-exceptions/:id/resolve,stock-txns/:id/approve,stock-txns/:id/decline}`,
  buyer: `
    GET /{bom-revisions,purchase-orders,suppliers,transfer-orders,work-orders}{,/:id,/:id/history}
    GET /{purchase,transfer}-orders/{pdf,:id/pdf}
    GET /purchase-orders/:id/email
    GET /suppliers/:id/{on-time-rate,usages}
    GET /items/:id/{bom-revisions,warehouses,where-used}
    GET /{bom-revisions/:id/tree,overview/shortages}
    GET /planning{,/requirements,/requirements/:id/demands}
    GET /reports/{dead-stock,stock-ageing,stock-turns,stock-value,suppliers,uncosted-stock}
    POST /planning/{drafts,transfers}
    POST /{purchase-orders,suppliers,suppliers/:id/restore}
    POST /purchase-orders/:id/{email,open,close}
    PUT /suppliers/external/:externalId
    {PATCH,DELETE} /{purchase-orders,suppliers}/:id`,
  accountant: `
    POST /billing-runs
    POST /warranty-claims/:id/credit
    POST /{invoices/:id/credit-notes,periods/close}
    POST /accounting-exports{,/statements}
    PUT /accounts/:account`,
};

const ADMINISTRATION_READS =
  /^GET \/(api-keys|device-enrolments|imports|items\/:id\/usages|mail-status|recovery|sales-orders\/:id\/priority-impact|time-zones|users\/:id\/badge|webhooks)/;

function expandAlternatives(pattern) {
  const [group, alternatives] = /{(.*?)}/.exec(pattern) ?? [];
  return group
    ? alternatives
        .split(',')
        .flatMap(value => expandAlternatives(pattern.replace(group, value)))
    : [pattern];
}

const listRouteNames = patterns =>
  patterns.trim().split(/\n\s*/).flatMap(expandAlternatives);

const DELEGATED_ROUTES = mapValues(DELEGATED_PATTERNS, listRouteNames);

function listDelegates(name) {
  return [
    ...Object.keys(DELEGATED_ROUTES).filter(role =>
      DELEGATED_ROUTES[role].includes(name),
    ),
    ...(name.startsWith('GET') && !ADMINISTRATION_READS.test(name)
      ? ['accountant']
      : []),
  ];
}

/** The roles besides `manager`, which may include `public`, by `METHOD /path`. */
export const ROLES_BY_ROUTE = Object.fromEntries(
  Object.entries(ROUTE_PATTERNS).flatMap(([roles, patterns]) =>
    listRouteNames(patterns).map(name => [
      name,
      [...roles.split(' '), ...listDelegates(name)],
    ]),
  ),
);

/** The roles besides `manager`, by kind of transaction. */
export const ROLES_BY_KIND = {
  receipt: ['operator'],
  transfer: ['operator', 'production', 'supervisor'],
  palletMove: ['operator', 'production', 'supervisor'],
  adjust: ['operator', 'production', 'supervisor'],
  count: ['operator', 'production', 'supervisor'],
  pick: ['operator', 'supervisor'],
  unpick: ['operator', 'supervisor'],
  pack: ['operator', 'supervisor'],
  unpack: ['operator', 'supervisor'],
  shipment: ['operator', 'supervisor'],
  issue: ['production'],
  output: ['production'],
  transferOut: ['operator'],
  transferIn: ['operator'],
  transferReturn: [],
  transferWriteOff: [],
  claimIssue: ['sales', 'rental'],
  claimReplacement: ['sales', 'rental'],
  rentalOut: ['rental'],
  rentalIn: ['rental'],
  'return:salesOrder': ['operator'],
  'return:purchaseOrder': ['operator'],
  'return:workOrder': ['production'],
  reversal: [],
  revaluation: [],
  landedCost: [],
  receiptCorrection: [],
};
