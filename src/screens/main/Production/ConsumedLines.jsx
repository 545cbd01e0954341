import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import CollapsedLines from '../../../components/base/CollapsedLines.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {formatQty, joinDetails} from '../../../utils/format.js';

/** What a `planBackflush` result takes from which bin. */
export default function ConsumedLines({plan: {consumedLines, error}}) {
  const {t} = useTranslation('production');
  const {state} = useWarehouse();

  function renderLine({itemId, fromBinId, qty}) {
    const {name, uom} = state.get('items', itemId);
    return (
      <KeyValueRow
        label={joinDetails(name, state.get('bins', fromBinId).code)}
        value={`${formatQty(qty)} ${uom}`}
      />
    );
  }

  return error ? (
    <Notice tone="warning" message={getErrorMessage(error)} />
  ) : (
    consumedLines.length > 0 && (
      <Card title={t('backflush.title')}>
        <CollapsedLines lines={consumedLines} renderLine={renderLine} />
      </Card>
    )
  );
}
