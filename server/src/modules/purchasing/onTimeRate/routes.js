import {addDays, getDateInZone} from '@aisleworks/domain/common/dates.js';
import {calculateOnTimeRate} from '@aisleworks/domain/features/purchasing/onTimeRate.js';
import {groupBy, uniq} from 'es-toolkit';
import {z} from 'zod';
import {listLineReceipts} from '../../ledger/queries/recordFigures.js';
import {supplierRepository} from '../../partners/repository.js';
import {defineScopedRoute} from '../../warehouses/scopedRoute.js';

const RATED_DAY_COUNT = 365;

async function readOnTimeRate(
  trx,
  {scope: {warehouseId, timeZone, today}, record},
) {
  const lines = await trx('purchase_orders')
    .join({line: 'purchase_order_lines'}, 'orderId', 'purchase_orders.id')
    .where({warehouseId, supplierId: record.id})
    .whereNot({status: 'draft'})
    .where('line.dueDate', '>', addDays(today, -RATED_DAY_COUNT))
    .select(
      'line.id',
      'orderId',
      'line.dueDate',
      'line.qtyOrdered',
      'status',
      'updatedAt',
    );
  const receiptsByLineId = groupBy(
    await listLineReceipts(trx, uniq(lines.map(line => line.orderId))),
    receipt => receipt.refLineId,
  );
  return calculateOnTimeRate(
    lines.map(line => ({
      ...line,
      closedDate:
        line.status === 'closed'
          ? getDateInZone(line.updatedAt, timeZone)
          : null,
      receipts: (receiptsByLineId[line.id] ?? []).map(({occurredAt, qty}) => ({
        date: getDateInZone(occurredAt, timeZone),
        qty,
      })),
    })),
    today,
  );
}

export default function registerOnTimeRateRoutes(app) {
  app.get(
    '/suppliers/:id/on-time-rate',
    defineScopedRoute({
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
  );
}
