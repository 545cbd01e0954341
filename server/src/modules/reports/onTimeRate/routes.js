import {addDays, MAX_DATE} from '@aisleworks/domain/common/dates.js';
import {prorateDecimal} from '@aisleworks/domain/common/decimal.js';
import {z} from 'zod';
import {supplierRepository} from '../../partners/repository.js';
import {refreshRollups} from '../../rollups/refreshRollups.js';
import {defineScopedRoute} from '../../warehouses/scopedRoute.js';
import {SUPPLIER_REPORT} from '../deliveries.js';

const RATED_DAY_COUNT = 365;

async function readOnTimeRate(trx, {scope, record}) {
  const [{ratedCount = 0, onTimeCount = 0} = {}] =
    await SUPPLIER_REPORT.groupings.supplier.selectRows(trx, {
      ...scope,
      supplierId: record.id,
      from: addDays(scope.today, 1 - RATED_DAY_COUNT),
      to: MAX_DATE,
    });
  return {
    lineCount: ratedCount,
    onTimeLineCount: onTimeCount,
    onTimePct:
      ratedCount > 0 ? prorateDecimal(100, onTimeCount, ratedCount, 1) : null,
  };
}

export default function registerOnTimeRateRoutes(app) {
  app.get('/suppliers/:id/on-time-rate', {
    ...defineScopedRoute({
      summary: `Read the share of a supplier's order lines of ${RATED_DAY_COUNT} days that arrived in full by their due date`,
      permission: 'purchase',
      repository: supplierRepository,
      responseSchema: z.object({
        lineCount: z.int(),
        onTimeLineCount: z.int(),
        onTimePct: z.number().nullable(),
      }),
      readReport: readOnTimeRate,
    }),
    preHandler: async () => refreshRollups(app.db),
  });
}
