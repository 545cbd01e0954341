import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {groupBy, keyBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import useResource from '../../../hooks/records/useResource.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import useSession from '../../../hooks/session/useSession.js';
import {formatQty} from '../../../utils/format.js';
import LineAvailability from './LineAvailability.jsx';
import LineCard from './LineCard.jsx';
import {TrackingText} from './OrderStockCard.jsx';
import PricedLines from './PricedLines.jsx';

/** Returns the quantities of a line after `qtyOrdered`, as `{name, label, getQty}`: columns, or a card's strip. */
function listQuantities(t, status) {
  return ['open', 'cancelled'].includes(status)
    ? []
    : [
        {
          name: 'qtyPicked',
          label: t(
            status === 'shipped'
              ? 'common:status.shipped'
              : 'common:fields.qtyPicked',
          ),
          getQty: line => line.qtyPicked,
        },
        {
          name: 'qtyToPick',
          label: t(status === 'picking' ? 'order.toPick' : 'order.short'),
          getQty: getQtyToPick,
        },
      ];
}

export default function SalesOrderLines({order}) {
  const {t} = useTranslation('sales');
  const {id, status, lines, pickedStock} = order;
  const {user} = useSession();
  const {data: demand} = useResource(
    status === 'open' &&
      order.warehouseId === user.warehouseId &&
      '/sales-demand',
    {
      params: {excludedOrderId: id, itemsOfOrderId: id},
      pollingInterval: usePollingInterval(true),
    },
  );
  const quantities = listQuantities(t, status);
  const linesByItemId = keyBy(lines, line => line.itemId);
  const pickedStockByItemId = groupBy(pickedStock, stock => stock.itemId);

  const renderAvailability = line =>
    demand && <LineAvailability line={line} demand={demand} />;
  // Picked stock is per item, so an item on several lines shows it once.
  const renderTracking = (line, textProps) =>
    linesByItemId[line.itemId] === line && (
      <TrackingText
        stock={pickedStockByItemId[line.itemId] ?? []}
        {...textProps}
      />
    );

  return (
    <PricedLines
      records={lines}
      extraColumns={[
        ...quantities.map(({name, label, getQty}) => ({
          name,
          label,
          type: 'number',
          render: line => formatQty(getQty(line)),
        })),
        demand && {
          name: 'availability',
          label: t('order.availability'),
          width: 280,
          render: renderAvailability,
        },
        pickedStock.some(stock => stock.lotOrSerial) && {
          name: 'lotOrSerial',
          render: line => renderTracking(line, {numberOfLines: 2}),
        },
        lines.some(line => line.shortReason) && {name: 'shortReason'},
      ]}
      renderRecord={line => (
        <LineCard line={line}>
          {renderAvailability(line)}
          {quantities.length > 0 && (
            <QuantityStrip
              values={[
                [t('common:fields.qtyOrdered'), line.qtyOrdered],
                ...quantities.map(({label, getQty}) => [label, getQty(line)]),
              ]}
            />
          )}
          {renderTracking(line)}
          <KeyValueRow
            label={t('common:fields.shortReason')}
            value={line.shortReason}
          />
        </LineCard>
      )}
    />
  );
}
