import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {buildKeywordList} from '../../../database/runSql.js';

export default `
  SELECT warehouseId, itemId, 'workOrder' AS refType, id AS refId, NULL AS refLineId,
    number, status, NULL AS partnerId, qtyPlanned - qtyCompleted AS qty,
    dueDate, createdAt AS orderedAt
  FROM work_orders
  WHERE status IN (${buildKeywordList(OPEN_WORK_ORDER_STATUSES)}) AND qtyCompleted < qtyPlanned AND itemId IN (?)`;
