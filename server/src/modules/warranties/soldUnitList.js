import {
  dateField,
  idField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {hasPermission} from '@aisleworks/domain/common/roles.js';
import {
  CLAIM_STATUSES,
  SOLD_UNIT_STATUSES,
} from '@aisleworks/domain/features/warranties/claims.js';
import {getCover} from '@aisleworks/domain/features/warranties/cover.js';
import {groupBy, orderBy, pick} from 'es-toolkit';
import {z} from 'zod';
import {
  CODE_FILTER,
  createEnumFilter,
  defineFilters,
  ID_FILTER,
} from '../../records/filters.js';
import {defineListRoute} from '../../records/listRoute.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {soldUnitRepository, warrantyClaimRepository} from './repository.js';

const {filterShape, applyFilters} = defineFilters({
  customerId: ID_FILTER,
  itemId: ID_FILTER,
  serial: CODE_FILTER,
  status: createEnumFilter(SOLD_UNIT_STATUSES),
});

const CLAIM_SHAPE = {
  id: idField,
  warehouseId: idField,
  number: z.string(),
  status: z.enum(CLAIM_STATUSES),
  note: z.string().nullable(),
  createdAt: timestampField,
};

const soldUnitSchema = z.looseObject({
  id: idField,
  itemId: idField,
  serial: z.string(),
  status: z.enum(SOLD_UNIT_STATUSES),
  customerId: idField,
  customerName: z.string(),
  salesOrderId: idField.nullable(),
  orderNumber: z.string().nullable(),
  replacedSerial: z.string().nullable(),
  shippedAt: timestampField,
  warrantyStart: dateField,
  warrantyMonths: z.int().nullable(),
  warrantyEnd: z.iso.date().nullable().describe('The last covered day'),
  isCovered: z.boolean(),
  claims: z.array(z.object(CLAIM_SHAPE)),
});

/** A serial is found in every warehouse, because its owner can bring it to any of them. */
async function prepareList(db, user, query) {
  const {warehouseId, today} = await loadWarehouseScope(
    db,
    user,
    query.warehouseId,
  );
  const spansWarehouses =
    query.serial ||
    (hasPermission(user, 'audit') && query.customerId && !query.warehouseId);
  return {
    today,
    modifyQuery: builder =>
      builder
        .where(spansWarehouses ? {} : {warehouseId})
        .modify(applyFilters, query),
  };
}

async function presentUnits(db, units, today) {
  const claims = await warrantyClaimRepository.findByColumn(
    db,
    'soldUnitId',
    units.map(({id}) => id),
  );
  const claimsByUnitId = groupBy(
    orderBy(claims, ['createdAt'], ['desc']),
    claim => claim.soldUnitId,
  );
  return units.map(({invoiceKey, ...unit}) => {
    const {warrantyEnd, isCovered} = getCover(unit, today);
    return {
      ...unit,
      warrantyEnd,
      isCovered: isCovered && unit.status === 'withCustomer',
      claims: (claimsByUnitId[unit.id] ?? []).map(claim =>
        pick(claim, Object.keys(CLAIM_SHAPE)),
      ),
    };
  });
}

export function defineSoldUnitList(db) {
  return defineListRoute({
    summary: 'List shipped serials with their customer, cover and claims',
    permission: 'viewClaims',
    queryShape: {...filterShape, warehouseId: idField.optional()},
    sortNames: Object.keys(soldUnitRepository.sorts),
    recordSchema: soldUnitSchema,
    async loadPage(user, query) {
      const {today, modifyQuery} = await prepareList(db, user, query);
      const {sort = {name: 'shippedAt', direction: 'desc'}} = query;
      const page = await soldUnitRepository.listPage(
        db,
        {...query, sort},
        modifyQuery,
      );
      return {...page, data: await presentUnits(db, page.data, today)};
    },
    async loadTotals(user, query) {
      const {modifyQuery} = await prepareList(db, user, query);
      return soldUnitRepository.getTotals(db, query, modifyQuery);
    },
  });
}
