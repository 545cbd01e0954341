import {formatLineQty} from '@aisleworks/domain/common/packs.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import {LINE_ITEM_COLUMNS} from '../../../components/pages/itemColumns.js';
import {getItemRoute} from '../../../components/pages/itemRoutes.js';
import PageLines from '../../../components/pages/PageLines.jsx';
import {joinDetails} from '../../../utils/format.js';
import useTransferFigures from './useTransferFigures.js';

const formatOrderedQty = line => formatLineQty(line.qtyOrdered, line);

export default function TransferOrderLines({order}) {
  const {t} = useTranslation('transfers');
  const navigation = useNavigation();
  const listFigures = useTransferFigures();
  return (
    <PageLines
      title={t('common:lines.title')}
      records={order.lines}
      columns={[
        ...LINE_ITEM_COLUMNS,
        {
          name: 'qtyOrdered',
          label: t('quantities.qtyOrdered'),
          type: 'number',
          width: 150,
          render: formatOrderedQty,
        },
        ...['qtyToSend', 'qtySent', 'qtyInTransit', 'qtyReceived'].map(
          name => ({name, label: t(`quantities.${name}`), type: 'number'}),
        ),
      ]}
      getRoute={getItemRoute}
      renderRecord={line => (
        <Card
          title={line.itemName}
          subtitle={joinDetails(
            line.sku,
            line.packQty ? formatOrderedQty(line) : line.uom,
          )}
          onPress={() => navigation.navigate(...getItemRoute(line))}>
          <QuantityStrip values={listFigures([line])} />
        </Card>
      )}
    />
  );
}
