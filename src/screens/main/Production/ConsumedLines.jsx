import {planBackflush} from '@aisleworks/domain/features/production/backflush.js';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import CollapsedLines from '../../../components/base/CollapsedLines.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {formatQtyWithUnit, joinDetails} from '../../../utils/format.js';

/** What the output and scrap of `report` take from which bin. */
export default function ConsumedLines({order, report}) {
  const {t} = useTranslation('production');
  const {state, today} = useWarehouse();
  const {consumedLines, error} = planBackflush({state, today}, order, report);

  function renderLine({itemId, fromBinId, qty}) {
    const {name, uom} = state.get('items', itemId);
    return (
      <KeyValueRow
        label={joinDetails(name, state.get('bins', fromBinId).code)}
        value={formatQtyWithUnit(qty, uom)}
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
