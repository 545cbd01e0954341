import {getDraftLineKey} from '@aisleworks/domain/scanning/draft.js';
import {isEqual} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import Icon from '../../../components/base/Icon.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {formatQty, joinDetails} from '../../../utils/format.js';

/** Returns the rows below the current step: later steps, items picked short, then picked lines. */
export function listPickRows(draft, steps) {
  return [
    ...steps.slice(1).map(step => ({
      section: 'upNext',
      key: step.key,
      itemId: step.itemId,
      step,
    })),
    ...Object.entries(draft.shortReasons ?? {}).map(([itemId, reason]) => ({
      section: 'short',
      key: `short|${itemId}`,
      itemId,
      reason,
    })),
    ...draft.lines
      .map(line => ({
        section: 'picked',
        key: getDraftLineKey(line),
        itemId: line.itemId,
        line,
      }))
      .reverse(),
  ];
}

function PickRow({row, onPress}) {
  const {t} = useTranslation('fulfilment');
  const {state} = useWarehouse();
  const {step, line, reason} = row;
  const item = state.get('items', row.itemId);
  const bin = line ? state.get('bins', line.fromBinId) : step?.bin;
  return (
    <Card
      title={joinDetails(bin?.code, item.name)}
      subtitle={joinDetails(
        item.sku,
        state.get('salesOrders', (line ?? step)?.orderId)?.number,
        line && describeLot(item, line),
        reason,
        step &&
          !bin &&
          t(step.isReserved ? 'pick.reserved' : 'pick.outOfStock'),
      )}
      trailing={
        reason ? (
          <Icon name="undo" />
        ) : (
          formatQty(line?.qty ?? step.remainingQty)
        )
      }
      onPress={() => onPress(row.key)}
    />
  );
}

export default memo(PickRow, isEqual);
