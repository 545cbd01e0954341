import {isEqual} from 'es-toolkit';
import {memo} from 'react';
import {describeLot} from '../../utils/describeStock.js';
import {joinDetails} from '../../utils/format.js';
import Card from '../base/Card.jsx';
import QuantityStrip from '../base/QuantityStrip.jsx';
import RestrictionBadge from '../base/RestrictionBadge.jsx';

/** A ScanTaskScreen row for one lot of `item`. `values` fill its quantity strip. */
function StockRowCard({
  rowKey,
  item,
  stock,
  detail,
  restrictionCode,
  values,
  isHighlighted,
  onPress,
}) {
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(item.sku, describeLot(item, stock), detail)}
      isHighlighted={isHighlighted}
      onPress={onPress && (() => onPress(rowKey))}>
      <RestrictionBadge code={restrictionCode} />
      <QuantityStrip values={values} />
    </Card>
  );
}

export default memo(StockRowCard, isEqual);
