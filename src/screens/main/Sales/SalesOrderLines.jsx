import {getRemainder} from '@aisleworks/domain/common/decimal.js';
import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {listChargedLines} from '@aisleworks/domain/features/sales/totals.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {groupBy, keyBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import RestrictionBadge from '../../../components/base/RestrictionBadge.jsx';
import PromiseBadge from '../../../components/lines/PromiseBadge.jsx';
import ServiceBadge from '../../../components/lines/ServiceBadge.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatQty} from '../../../utils/format.js';
import LineCard from './LineCard.jsx';
import {TrackingText} from './OrderStockCard.jsx';
import PricedLines from './PricedLines.jsx';
import PutBackNotice from './PutBackNotice.jsx';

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
  const {state, today} = useWarehouse();
  const {status, lines, pickedStock} = order;
  const isUnshipped = UNSHIPPED_STATUSES.includes(status);
  const quantities = listQuantities(t, status);
  const linesByItemId = keyBy(lines, line => line.itemId);
  const pickedStockByItemId = groupBy(pickedStock, stock => stock.itemId);

  function renderAvailability(line) {
    if (line.isService) {
      return <ServiceBadge />;
    }
    if (!isUnshipped || line.qtyReserved === undefined) {
      return null;
    }
    const restrictionCode = pickedStockByItemId[line.itemId]
      ?.map(stock => getStockRestriction(state, stock, today))
      .find(Boolean);
    return restrictionCode ? (
      <RestrictionBadge code={restrictionCode} />
    ) : (
      <PromiseBadge
        promise={{
          qtyNow: line.qtyReserved,
          qtyLater: getRemainder(line.qtyOrdered, line.qtyReserved),
          availableDate: line.availableDate,
        }}
      />
    );
  }

  // Picked stock is per item, so an item on several lines shows it once.
  const renderTracking = (line, textProps) =>
    linesByItemId[line.itemId].id === line.id && (
      <TrackingText
        stock={pickedStockByItemId[line.itemId] ?? []}
        {...textProps}
      />
    );

  return (
    <PricedLines
      records={listChargedLines(order)}
      header={<PutBackNotice order={order} />}
      // The quantity that a shipped order charges is what it shipped.
      qtyLabel={status === 'shipped' ? quantities[0].label : undefined}
      extraColumns={[
        status === 'shipped' && {name: 'qtyOrdered', type: 'number'},
        ...quantities
          .slice(status === 'shipped' ? 1 : 0)
          .map(({name, label, getQty}) => ({
            name,
            label,
            type: 'number',
            render: line => formatQty(getQty(line)),
          })),
        isUnshipped && {
          name: 'availability',
          label: t('order.availability'),
          width: 190,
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
          {quantities.length > 0 && !line.isService && (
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
