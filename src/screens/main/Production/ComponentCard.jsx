import {isEqual} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import Icon from '../../../components/base/Icon.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import DraftLineList from '../../../components/scan/DraftLineList.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {formatQty, joinDetails} from '../../../utils/format.js';
import {getLineItem} from './getLineItem.js';

const MAX_STEP_COUNT = 3;

export function ComponentBadge({row, isClosed}) {
  const {t} = useTranslation('production');
  if (row.remainingQty === 0) {
    return (
      <StatusBadge status={row.totalQty > row.qtyRequired ? 'over' : 'full'} />
    );
  }
  if (row.shortQty > 0 && !isClosed) {
    return (
      <Badge
        tone="danger"
        icon="arrow-down"
        label={t('shortBy', {qty: formatQty(row.shortQty)})}
      />
    );
  }
  return row.totalQty > 0 ? <StatusBadge status="partial" /> : null;
}

function SourceRow({item, step}) {
  const {t} = useTranslation('production');
  const lot = describeLot(item, step);
  const spansLots = step.suggestedLotQty < step.remainingQty;
  return (
    <View style={styles.source}>
      <Icon name="map-marker-outline" size={18} />
      <AppText variant="strong">{step.bin.code}</AppText>
      <AppText variant="caption" style={styles.sourceDetail}>
        {joinDetails(
          t('take', {qty: formatQty(step.remainingQty)}),
          spansLots
            ? item.tracking === 'lot' &&
                t('firstSource', {qty: formatQty(step.suggestedLotQty), lot})
            : lot,
        )}
      </AppText>
    </View>
  );
}

/** A row of `listComponentRows`. With `onEdit(rowKey, lineKey)` it belongs to an issue in progress. */
function ComponentCard({row, isClosed, isHighlighted, onEdit, onOpen}) {
  const {t} = useTranslation('production');
  const item = getLineItem(useWarehouse().state, row);
  const steps = isClosed ? [] : row.steps.slice(0, MAX_STEP_COUNT);
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(item.sku, item.uom)}
      trailing={<ComponentBadge row={row} isClosed={isClosed} />}
      isHighlighted={isHighlighted}
      onPress={onEdit ? () => onEdit(row.key) : onOpen && (() => onOpen(row))}
      actions={
        row.draftLines.length > 0 && (
          <DraftLineList
            item={item}
            lines={row.draftLines}
            onEdit={lineKey => onEdit(row.key, lineKey)}
          />
        )
      }>
      <QuantityStrip
        values={[
          [t('required'), row.qtyRequired],
          [t('issued'), row.qtyIssued],
          ...(onEdit ? [[t('scanned'), row.draftQty]] : []),
          [t('remaining'), row.remainingQty],
        ]}
      />
      {steps.map(step => (
        <SourceRow key={step.key} item={item} step={step} />
      ))}
    </Card>
  );
}

export default memo(ComponentCard, isEqual);

const styles = StyleSheet.create({
  source: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  sourceDetail: {flexShrink: 1},
});
