import {mergeLines} from '@aisleworks/domain/ledger/lines.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {formatQty, joinDetails} from '../../utils/format.js';
import AppButton from '../base/AppButton.jsx';
import AppText from '../base/AppText.jsx';
import Card from '../base/Card.jsx';
import KeyValueRow from '../base/KeyValueRow.jsx';

const getRowKey = ({itemId, fromBinId}) => `${itemId}|${fromBinId}`;

/** Lists draft `lines` whose goods were handled but cannot be recorded. `action` is `{label, onPress}`. */
export default function HandledGoodsCard({title, message, lines, action}) {
  const {state} = useWarehouse();
  return (
    <Card
      tone="warning"
      title={title}
      actions={<AppButton isCompact variant="outline" {...action} />}>
      <AppText>{message}</AppText>
      {mergeLines(lines, getRowKey).map(line => (
        <KeyValueRow
          key={getRowKey(line)}
          label={joinDetails(
            state.get('bins', line.fromBinId)?.code,
            state.get('items', line.itemId)?.name,
          )}
          value={formatQty(line.qty)}
        />
      ))}
    </Card>
  );
}
