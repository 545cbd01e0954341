import {formatLineQty} from '@aisleworks/domain/common/packs.js';
import {
  calculateTotalCost,
  getQtyToReceive,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import {createDueDateColumn} from '../../../components/lists/columns.jsx';
import {LINE_ITEM_COLUMNS} from '../../../components/pages/itemColumns.js';
import {getItemRoute} from '../../../components/pages/itemRoutes.js';
import PageLines from '../../../components/pages/PageLines.jsx';
import useMoneyFormatter, {
  usePriceFormatter,
} from '../../../hooks/session/useMoneyFormatter.js';
import {describeLinePrice} from '../../../utils/describePrices.js';
import {formatQty, joinDetails} from '../../../utils/format.js';
import PurchaseProgress from './PurchaseProgress.jsx';

export default function PurchaseOrderLines({order}) {
  const {t} = useTranslation('purchasing');
  const navigation = useNavigation();
  const formatAmount = useMoneyFormatter();
  const formatPrice = usePriceFormatter();
  const hasPacks = order.lines.some(line => line.packQty);
  const isClosed = order.status === 'closed';

  const renderLine = line => (
    <Card
      title={line.itemName}
      subtitle={joinDetails(
        line.sku,
        line.packQty
          ? `${formatLineQty(line.qtyOrdered, line)} × ${describeLinePrice(line, formatPrice)}`
          : t('costPerUnit', {
              cost: formatPrice(line.unitCost),
              uom: line.uom,
            }),
      )}
      trailing={formatAmount(calculateTotalCost([line]))}
      onPress={() => navigation.navigate('Item', {id: line.itemId})}>
      <PurchaseProgress lines={[line]} status={order.status} />
    </Card>
  );

  return (
    <PageLines
      title={t('common:lines.title')}
      records={order.lines}
      columns={[
        ...LINE_ITEM_COLUMNS,
        createDueDateColumn(line => !isClosed && getQtyToReceive(line) > 0),
        {
          name: 'qtyOrdered',
          type: 'number',
          width: hasPacks ? 150 : 100,
          render: line => formatLineQty(line.qtyOrdered, line),
        },
        {name: 'qtyReceived', type: 'number', width: 90},
        {
          name: 'qtyToReceive',
          label: t(isClosed ? 'notDelivered' : 'receive:left'),
          type: 'number',
          width: 100,
          render: line => formatQty(getQtyToReceive(line)),
        },
        {
          name: 'unitCost',
          type: 'price',
          ...(hasPacks && {width: 140}),
          render: line => describeLinePrice(line, formatPrice),
        },
        {
          name: 'amount',
          type: 'money',
          width: 130,
          render: line => formatAmount(calculateTotalCost([line])),
        },
      ]}
      getRoute={getItemRoute}
      renderRecord={renderLine}
    />
  );
}
