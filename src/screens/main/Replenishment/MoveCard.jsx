import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import DraftLineList from '../../../components/scan/DraftLineList.jsx';
import {describeLot} from '../../../utils/describeStock.js';
import {formatQtyWithUnit, joinDetails} from '../../../utils/format.js';

/** One move. The current one also names the bin to go to, and lists the scanned `lines`. */
export default function MoveCard({move, state, isCurrent, lines, onPress}) {
  const {t} = useTranslation('replenishment');
  const item = state.get('items', move.itemId);
  const [fromCode, toCode] = [move.fromBinId, move.toBinId].map(
    binId => state.get('bins', binId)?.code,
  );
  const isCarried = isCurrent && lines.length > 0;
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(item.sku, describeLot(item, move))}
      trailing={
        move.isBlocking && (
          <Badge
            tone="danger"
            icon="clock-alert-outline"
            label={t('blocking')}
          />
        )
      }
      isHighlighted={isCurrent}
      onPress={
        !isCurrent && lines.length === 0 ? () => onPress(move.key) : undefined
      }
      actions={
        isCarried && (
          <DraftLineList
            item={item}
            lines={lines}
            onEdit={lineKey => onPress(move.key, lineKey)}
          />
        )
      }>
      {isCurrent && (
        <View>
          <AppText variant="caption">
            {t(isCarried ? 'putInto' : 'takeFrom')}
          </AppText>
          <AppText variant="title">{isCarried ? toCode : fromCode}</AppText>
        </View>
      )}
      <QuantityStrip
        values={[
          [t('from'), fromCode],
          [t('qty'), formatQtyWithUnit(move.qty, item.uom)],
          [t('to'), toCode],
        ]}
      />
    </Card>
  );
}
