import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {isEqual} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import ProgressBar from '../../../components/base/ProgressBar.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import DraftLineList from '../../../components/scan/DraftLineList.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeItemPacks} from '../../../utils/describePrices.js';
import {joinDetails} from '../../../utils/format.js';

function getRowStatus(item, {qtyOrdered, remainingQty}, totalQty) {
  if (totalQty === 0) {
    return item.tracking === 'none' ? null : item.tracking;
  }
  if (totalQty > qtyOrdered) {
    return 'over';
  }
  return remainingQty > 0 ? 'partial' : 'full';
}

function ReceiveItemCard({row, isHighlighted, onEdit}) {
  const {t} = useTranslation('receive');
  const {state} = useWarehouse();
  const item = state.get('items', row.itemId);
  const totalQty = addDecimals(row.qtyReceived, row.draftQty);
  const status = getRowStatus(item, row, totalQty);
  const isOrdered = row.qtyOrdered > 0;
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(
        item.sku,
        describeItemPacks(item, row.qtyOrdered) || item.uom,
      )}
      trailing={
        isOrdered ? (
          status && <StatusBadge status={status} />
        ) : (
          <Badge
            tone="warning"
            icon="alert-outline"
            label={t('unordered.badge')}
          />
        )
      }
      isHighlighted={isHighlighted}
      onPress={() => onEdit(row.key)}
      actions={
        row.draftLines.some(
          line => line.lotOrSerial || line.toBinId || line.palletCode,
        ) && (
          <DraftLineList
            item={item}
            lines={row.draftLines}
            onEdit={lineKey => onEdit(row.key, lineKey)}
          />
        )
      }>
      <QuantityStrip
        values={[
          [t('ordered'), row.qtyOrdered],
          [t('received'), row.qtyReceived],
          [t('thisReceipt'), row.draftQty],
          [t('left'), row.remainingQty],
        ]}
      />
      {isOrdered && (
        <ProgressBar
          value={totalQty}
          max={row.qtyOrdered}
          tone={status === 'over' ? 'danger' : 'success'}
        />
      )}
    </Card>
  );
}

export default memo(ReceiveItemCard, isEqual);
