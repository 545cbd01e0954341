import {mapValues} from 'es-toolkit';
import {defineFilters, ID_FILTER} from '../../records/filters.js';
import {fetchTotals} from '../../records/totals.js';
import {
  applyWarehouseScope,
  groupRows,
  ITEM_LOOKUP,
  WAREHOUSE_SCOPE_SHAPE,
} from '../reports/groupings.js';

const {filterShape, applyFilters} = defineFilters({itemId: ID_FILTER});

const FIGURES = {
  claimCount: '1',
  coveredCount: 'isCovered',
  repairedCount: "status = 'repaired'",
  replacedCount: "status = 'replaced'",
  creditedCount: "status = 'credited'",
  issuedCost: 'issuedCost',
};
const SUMS = mapValues(FIGURES, sql => `SUM(${sql})`);

function selectClaims(db, filters) {
  return db('warranty_claims')
    .whereBetween('claimDate', [filters.from, filters.to])
    .whereNot({status: 'cancelled'})
    .modify(applyWarehouseScope, filters)
    .modify(applyFilters, filters);
}

/** A claim without a known lot is in a row of its item whose `lotCode` is null. */
function selectLotRows(db, filters) {
  const claimLots = selectClaims(db, filters)
    .leftJoin('warranty_claim_lots', 'claimId', 'id')
    .select('isCovered', 'status', 'issuedCost', 'lotCode', {
      lotItemId: db.raw('COALESCE(lotItemId, itemId)'),
    });
  return groupRows(
    db.from(claimLots.as('claim_lots')).join('items', 'items.id', 'lotItemId'),
    "CONCAT(lotItemId, HEX(COALESCE(lotCode, '')))",
    {
      ...SUMS,
      lotItemId: 'MIN(lotItemId)',
      lotCode: 'MIN(lotCode)',
      sku: 'MIN(sku)',
      name: 'MIN(name)',
    },
  );
}

export const CLAIM_REPORT = {
  summary: 'Report warranty claims by item, lot or month',
  permission: 'audit',
  filterShape: {...filterShape, ...WAREHOUSE_SCOPE_SHAPE},
  sums: Object.keys(FIGURES),
  groupings: {
    item: {
      selectRows: (db, filters) =>
        groupRows(selectClaims(db, filters), 'itemId', SUMS),
      lookup: ITEM_LOOKUP,
    },
    lot: {
      selectRows: selectLotRows,
      // A claim is in the row of each of its lots, and once in the totals.
      fetchTotals: async (db, filters) => ({
        ...(await fetchTotals(db, selectClaims(db, filters), FIGURES)),
        ...(await fetchTotals(
          db,
          db.from(selectLotRows(db, filters).as('report')),
        )),
      }),
    },
    month: {
      selectRows: (db, filters) =>
        groupRows(selectClaims(db, filters), 'LEFT(claimDate, 7)', SUMS),
      order: ['id'],
    },
  },
};
