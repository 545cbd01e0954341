import {addDecimals} from '@aisleworks/domain/decimal.js';
import {SYSTEM_BIN_CODES} from '@aisleworks/domain/masterData/bins.js';
import {getDraftLineKey} from '@aisleworks/domain/tasks/scanTask.js';
import {isEqual} from 'es-toolkit';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import Card from '../../../components/Card.jsx';
import ProgressBar from '../../../components/ProgressBar.jsx';
import QuantityStrip from '../../../components/QuantityStrip.jsx';
import DraftLineRow from '../../../components/scan/DraftLineRow.jsx';
import StatusBadge from '../../../components/StatusBadge.jsx';
import useWarehouse from '../../../hooks/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';

const COLLAPSED_LINE_COUNT = 3;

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
  const [isExpanded, setIsExpanded] = useState(false);
  const item = state.get('items', row.itemId);
  const totalQty = addDecimals(row.qtyReceived, row.draftQty);
  const status = getRowStatus(item, row, totalQty);
  const lines = row.draftLines.some(line => line.lotOrSerial || line.toBinId)
    ? [...row.draftLines].reverse()
    : [];
  const visibleLines = isExpanded
    ? lines
    : lines.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(item.sku, item.uom)}
      trailing={status && <StatusBadge status={status} />}
      isHighlighted={isHighlighted}
      onPress={() => onEdit({item, row})}
      actions={
        lines.length > 0 && (
          <>
            {visibleLines.map(line => (
              <DraftLineRow
                key={getDraftLineKey(line)}
                label={joinDetails(
                  describeLot(item, line),
                  t('into', {
                    code:
                      state.get('bins', line.toBinId)?.code ??
                      SYSTEM_BIN_CODES.receiving,
                  }),
                )}
                qty={line.qty}
                onPress={() => onEdit({item, row, line})}
              />
            ))}
            {visibleLines.length < lines.length && (
              <AppButton
                isCompact
                variant="text"
                label={t('common:showAll', {count: lines.length})}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </>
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
      <ProgressBar
        value={totalQty}
        max={row.qtyOrdered}
        tone={status === 'over' ? 'danger' : 'success'}
      />
    </Card>
  );
}

export default memo(ReceiveItemCard, isEqual);
