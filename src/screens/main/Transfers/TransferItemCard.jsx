import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {isEqual} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import RestrictionBadge from '../../../components/base/RestrictionBadge.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import DraftLineList from '../../../components/scan/DraftLineList.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLot, describePallet} from '../../../utils/describeStock.js';
import {formatQty, joinDetails} from '../../../utils/format.js';

const MAX_HINT_COUNT = 3;

/**
 * One item of a transfer's scan task. `quantities` are keyed as in `transfers:quantities`, and `hints` is the
 * stock to look for, as `[{binCode, lotOrSerial, palletCode, qty}]`.
 */
function TransferItemCard({
  itemId,
  draftLines,
  quantities,
  hints,
  shortQty,
  isHighlighted,
  onEdit,
}) {
  const {t} = useTranslation('transfers');
  const {state, today} = useWarehouse();
  const item = state.get('items', itemId);
  const restrictionCode = [...draftLines, ...hints]
    .map(stock => getStockRestriction(state, {...stock, itemId}, today))
    .find(Boolean);
  const describedHints = hints.filter(
    hint => hint.binCode || hint.lotOrSerial || hint.palletCode,
  );
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(item.sku, item.uom)}
      trailing={
        shortQty > 0 ? (
          <Badge
            tone="danger"
            icon="arrow-down"
            label={t('production:shortBy', {qty: formatQty(shortQty)})}
          />
        ) : (
          item.tracking !== 'none' && <StatusBadge status={item.tracking} />
        )
      }
      isHighlighted={isHighlighted}
      onPress={() => onEdit(itemId)}
      actions={
        draftLines.length > 0 && (
          <DraftLineList
            item={item}
            lines={draftLines}
            onEdit={lineKey => onEdit(itemId, lineKey)}
          />
        )
      }>
      <RestrictionBadge code={restrictionCode} />
      <QuantityStrip
        values={Object.entries(quantities).map(([name, qty]) => [
          t(`quantities.${name}`),
          qty,
        ])}
      />
      {describedHints.slice(0, MAX_HINT_COUNT).map((hint, index) => (
        <KeyValueRow
          key={index}
          label={joinDetails(
            hint.binCode,
            describePallet(hint.palletCode),
            describeLot(item, hint),
          )}
          value={formatQty(hint.qty)}
        />
      ))}
      {describedHints.length > MAX_HINT_COUNT && (
        <AppText variant="caption">
          {t('moreHints', {count: describedHints.length - MAX_HINT_COUNT})}
        </AppText>
      )}
    </Card>
  );
}

export default memo(TransferItemCard, isEqual);
