import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {shipmentDetailsSchema} from '@aisleworks/domain/features/fulfilment/shipment.js';
import {salesOrderRepository} from '../../../sales/orders/repository.js';
import {listValues} from '../batches.js';
import {createCodeMatcher} from '../codedRecords.js';
import {planRecords} from '../planRecords.js';

const trackingSchema = shipmentDetailsSchema.pick({
  carrier: true,
  trackingNo: true,
});

/** Sets the carrier and tracking number of shipped orders. It never ships an order. */
export function planTrackingNumbers(rows, context) {
  const {db, report} = context;
  const matchRows = createCodeMatcher(report, 'number', 'order');

  function planRow(row, order) {
    if (order?.status === 'shipped') {
      return report.parseInput(row, trackingSchema, {
        ...row,
        carrier: row.carrier ?? order.carrier,
      });
    }
    report.addConflict(
      row,
      'number',
      order
        ? MESSAGES.notShipped(order.number)
        : MESSAGES.unknown('sales order', row.number),
    );
    return null;
  }

  return planRecords(rows, context, {
    repository: salesOrderRepository,
    prepareBatch: async batch =>
      matchRows(
        await salesOrderRepository.findByColumn(
          db,
          'number',
          listValues(batch, 'number'),
        ),
        planRow,
      ),
  });
}
