import {useTranslation} from 'react-i18next';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {describeLot, describePallet} from '../../utils/describeStock.js';
import {formatQty, joinDetails} from '../../utils/format.js';
import CollapsedLines from '../base/CollapsedLines.jsx';
import KeyValueRow from '../base/KeyValueRow.jsx';

/** The item, lot, bins and quantity of each of a stock transaction's `lines`. */
export default function TransactionLines({lines = []}) {
  const {t} = useTranslation();
  const {state} = useWarehouse();

  function renderLine(line) {
    const item = state.get('items', line.itemId);
    const binCodes = [line.binId, line.fromBinId, line.toBinId].flatMap(
      binId => state.get('bins', binId)?.code ?? [],
    );
    return (
      <KeyValueRow
        label={joinDetails(
          item?.sku ?? t('lines.deletedItem'),
          describeLot(item, line),
          describePallet(line.palletCode),
          lines.length > 1 && binCodes.join(' → '),
        )}
        value={`${formatQty(line.qty ?? line.countedQty)} ${item?.uom ?? ''}`}
      />
    );
  }

  return <CollapsedLines lines={lines} renderLine={renderLine} />;
}
