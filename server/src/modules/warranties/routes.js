import {
  codeField,
  createRecordSchema,
  idField,
} from '@aisleworks/domain/common/fields.js';
import {
  CLAIM_STATUSES,
  claimCoverSchema,
  claimCreditSchema,
  claimEndingSchema,
  claimInputSchema,
  claimLoanSchema,
  claimRepairSchema,
  claimReplacementSchema,
  getClaimSourceKey,
} from '@aisleworks/domain/features/warranties/claims.js';
import {keyBy} from 'es-toolkit';
import {z} from 'zod';
import {queryInChunks} from '../../database/bulk.js';
import {
  BOOLEAN_FILTER,
  CODE_FILTER,
  createDateFilters,
  createEnumFilter,
  defineFilters,
  ID_FILTER,
} from '../../records/filters.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {defineReportRoute} from '../reports/defineReportRoute.js';
import {CLAIM_REPORT} from './report.js';
import {findLoanedUnits, warrantyClaimRepository} from './repository.js';
import {
  cancelClaim,
  createClaim,
  creditClaim,
  lendReplacement,
  overrideCover,
  repairClaim,
  replaceClaimedUnit,
} from './service.js';
import {defineSoldUnitList} from './soldUnitList.js';

const claimSchema = createRecordSchema(claimInputSchema, {
  number: z.string(),
  status: z.enum(CLAIM_STATUSES),
  customerId: idField,
  customerName: z.string(),
  salesOrderId: idField.nullable(),
  claimDate: z.iso.date(),
  warrantyEnd: z.iso.date().nullable(),
  isCovered: z.boolean(),
  loanSerial: z.string().nullable(),
  loanUnitId: idField.nullable().describe('Null unless the loan is still out'),
  loanDueDate: z.iso.date().nullable(),
  replacementSerial: z.string().nullable(),
  invoiceId: idField.nullable(),
  creditNoteId: idField.nullable(),
  lines: z.array(
    z.looseObject({
      itemId: idField,
      lotOrSerial: z.string().nullable(),
      qty: z.number(),
    }),
  ),
});

const LOT_FILTER = {
  schema: codeField,
  applyFilter: (query, lotCode, name, {lotItemId}) =>
    query.whereIn('id', lots =>
      lots
        .select('claimId')
        .from('warranty_claim_lots')
        .where({lotCode, ...(lotItemId && {lotItemId})}),
    ),
};

const {filterShape, applyFilters} = defineFilters({
  status: createEnumFilter(CLAIM_STATUSES),
  isCovered: BOOLEAN_FILTER,
  customerId: ID_FILTER,
  itemId: ID_FILTER,
  serial: CODE_FILTER,
  lotCode: LOT_FILTER,
  ...createDateFilters('created', 'claimDate'),
});

async function presentClaims(db, user, claims) {
  const invoices = await queryInChunks(
    claims.map(({id}) => getClaimSourceKey(id)),
    keys =>
      db('invoices')
        .select('id', 'number', 'sourceId')
        .whereIn('sourceKey', keys),
  );
  const invoicesByClaimId = keyBy(invoices, invoice => invoice.sourceId);
  const unitsByCheckoutId = keyBy(
    await findLoanedUnits(db, claims),
    unit => unit.checkoutId,
  );
  return claims.map(claim => {
    const invoice = invoicesByClaimId[claim.id];
    const loanedUnit = unitsByCheckoutId[claim.checkoutId];
    return {
      ...claim,
      invoiceId: invoice?.id ?? null,
      invoiceNumber: invoice?.number ?? null,
      loanUnitId: loanedUnit?.id ?? null,
      loanDueDate: loanedUnit?.dueDate ?? null,
    };
  });
}

export default function registerWarrantyRoutes(app) {
  app.get('/sold-units', defineSoldUnitList(app.db));
  app.get('/reports/warranty-claims', defineReportRoute(app.db, CLAIM_REPORT));
  registerRecordRoutes(app, {
    path: warrantyClaimRepository.path,
    repository: warrantyClaimRepository,
    readPermission: 'viewClaims',
    writePermission: 'handleClaims',
    inputSchema: claimInputSchema,
    recordSchema: claimSchema,
    filterShape: {
      ...filterShape,
      lotItemId: idField.optional().describe('The item of `lotCode`'),
    },
    applyFilters,
    presentRecords: presentClaims,
    createRecord: createClaim,
    actions: {
      repair: {run: repairClaim, bodySchema: claimRepairSchema},
      replace: {run: replaceClaimedUnit, bodySchema: claimReplacementSchema},
      credit: {
        run: creditClaim,
        bodySchema: claimCreditSchema,
        permission: 'account',
      },
      cancel: {run: cancelClaim, bodySchema: claimEndingSchema},
      lend: {
        run: lendReplacement,
        bodySchema: claimLoanSchema,
        permission: 'rent',
      },
      cover: {
        run: overrideCover,
        bodySchema: claimCoverSchema,
        permission: 'manage',
      },
    },
  });
}
