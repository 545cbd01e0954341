import {OPEN_BATCH_STATUSES} from '@aisleworks/domain/features/batches/pickBatches.js';
import {
  SALES_ORDER_STATUSES,
  UNSHIPPED_STATUSES,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {hasPosition} from '@aisleworks/domain/features/warehouses/layout.js';
import {getWarehouseMap} from '@aisleworks/domain/features/warehouses/warehouseMap.js';
import {useTranslation} from 'react-i18next';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import Card from '../../../components/base/Card.jsx';
import Notice from '../../../components/base/Notice.jsx';
import Permitted from '../../../components/base/Permitted.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import {
  createDueDateColumn,
  createStatusColumn,
} from '../../../components/lists/columns.jsx';
import RecordTable from '../../../components/lists/RecordTable.jsx';
import WarehouseMap from '../../../components/map/WarehouseMap.jsx';
import useRouteBuilder from '../../../hooks/session/useRouteBuilder.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import BatchActions from './BatchActions.jsx';
import BatchBadge from './BatchBadge.jsx';
import {listDistanceFigures} from './distances.js';

/** The route, actions and orders of a batch, as `GET /pick-batches` returns it. */
export default function BatchDetails({batch}) {
  const {t} = useTranslation('batches');
  const buildRoute = useRouteBuilder();
  const map = getWarehouseMap(useWarehouse().state);
  const unlocatedCount = batch.stops.filter(
    ({binId}) => !hasPosition(map.locationsByBinId.get(binId) ?? {}),
  ).length;
  return (
    <>
      <Card
        title={t('route', {number: batch.number})}
        subtitle={batch.pickerName ?? batch.assigneeName}
        trailing={<BatchBadge batch={batch} />}>
        {OPEN_BATCH_STATUSES.includes(batch.status) && (
          <Permitted permission="supervise">
            <ButtonRow>
              <BatchActions batch={batch} />
            </ButtonRow>
          </Permitted>
        )}
        {unlocatedCount < batch.stops.length && (
          <>
            <WarehouseMap map={map} stops={batch.stops} />
            <QuantityStrip values={listDistanceFigures(batch)} />
          </>
        )}
        {unlocatedCount > 0 && (
          <Notice
            tone="neutral"
            message={t('unlocated', {count: unlocatedCount})}
          />
        )}
      </Card>
      <RecordTable
        title={t('orders')}
        records={batch.orders}
        getRoute={order => buildRoute('SalesOrder', {id: order.id})}
        columns={[
          {
            name: 'number',
            label: t('sales:order.column'),
            type: 'code',
            width: 100,
          },
          {name: 'customerName', width: 150},
          {
            name: 'toteCode',
            width: 90,
            render: ({toteCode, toteNumber}) => toteCode ?? String(toteNumber),
          },
          createDueDateColumn(
            ({status}) => UNSHIPPED_STATUSES.includes(status),
            {width: 130},
          ),
          createStatusColumn(SALES_ORDER_STATUSES),
        ]}
      />
    </>
  );
}
