import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {isEqual, uniqBy} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import RestrictionBadge from '../../../components/base/RestrictionBadge.jsx';
import DraftLineList from '../../../components/scan/DraftLineList.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {
  describeLot,
  describePallet,
  describeUnitCount,
} from '../../../utils/describeStock.js';
import {formatQtyWithUnit, joinDetails} from '../../../utils/format.js';

/** One row of `listPutAwayRows`. A scanned one shows its bin in large type, and its scanned lines. */
function PutAwayCard({move, onPress}) {
  const {t} = useTranslation('inventory');
  const {state, today} = useWarehouse();
  const {key, balances, palletCode, isScanned, lines} = move;
  const item = state.get('items', move.itemId);
  const binCode = state.get('bins', move.toBinId)?.code ?? t('PutAway.anyBin');
  const qtyValue = [
    t('scan:quantity'),
    item
      ? formatQtyWithUnit(move.qty, item.uom)
      : describeUnitCount(balances, state),
  ];
  return (
    <Card
      title={
        item?.name ??
        t('common:stock.items', {
          count: uniqBy(balances, balance => balance.itemId).length,
        })
      }
      subtitle={joinDetails(
        item?.sku,
        describeLot(item, move),
        describePallet(palletCode),
      )}
      trailing={
        move.isAwaited && (
          <Badge
            tone="danger"
            icon="clock-alert-outline"
            label={t('PutAway.awaited')}
          />
        )
      }
      isHighlighted={isScanned}
      onPress={isScanned ? undefined : () => onPress(key)}
      actions={
        lines?.length > 0 && (
          <DraftLineList
            item={item}
            lines={lines}
            onEdit={lineKey => onPress(key, lineKey)}
          />
        )
      }>
      <RestrictionBadge
        code={balances
          .map(balance => getStockRestriction(state, balance, today))
          .find(Boolean)}
      />
      {isScanned && (
        <View>
          <AppText variant="caption">{t('PutAway.putInto')}</AppText>
          <AppText variant="title">{binCode}</AppText>
        </View>
      )}
      <QuantityStrip
        values={
          isScanned ? [qtyValue] : [qtyValue, [t('PutAway.putInto'), binCode]]
        }
      />
    </Card>
  );
}

export default memo(PutAwayCard, isEqual);
