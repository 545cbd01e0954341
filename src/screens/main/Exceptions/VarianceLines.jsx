import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import CollapsedLines from '../../../components/base/CollapsedLines.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {
  formatQty,
  formatQtyChange,
  joinDetails,
} from '../../../utils/format.js';

const POLL_INTERVAL_MS = 30_000;

/** What approving a count or an adjustment would post now, and its value. */
export default function VarianceLines({transaction: {id, type}}) {
  const {t} = useTranslation('exceptions', {keyPrefix: 'variance'});
  const formatAmount = useMoneyFormatter();
  const query = useResource(`/stock-txns/${id}/preview`, {
    pollingInterval: usePollingInterval(true, POLL_INTERVAL_MS),
  });
  const formatValue = ({valueChange}) =>
    valueChange === undefined ? '–' : formatAmount(valueChange);

  function renderLine(line) {
    const {recordedQty, qtyChange, currentQty} = line;
    return (
      <>
        <AppText>
          {joinDetails(
            line.itemName,
            line.sku,
            line.lotOrSerial,
            line.binCode,
            line.palletCode,
          )}
        </AppText>
        <QuantityStrip
          values={[
            [t('recorded'), recordedQty],
            [t(`result.${type}`), addDecimals(recordedQty, qtyChange)],
            [t('difference'), formatQtyChange(qtyChange)],
            [t('value'), formatValue(line)],
          ]}
        />
        {type === 'count' && currentQty !== recordedQty && (
          <AppText variant="caption">
            {t('movedSince', {
              currentQty: formatQty(currentQty),
              newQty: formatQty(addDecimals(currentQty, qtyChange)),
            })}
          </AppText>
        )}
      </>
    );
  }

  if (!query.data) {
    return <QueryStatus query={query} />;
  }
  const {lines, refusal} = query.data;
  return refusal ? (
    <Notice
      tone="danger"
      title={t('refused')}
      message={getErrorMessage(refusal)}
    />
  ) : (
    <>
      <CollapsedLines lines={lines} renderLine={renderLine} />
      {lines.length === 0 && <AppText>{t('none')}</AppText>}
      {lines.length > 1 && (
        <KeyValueRow label={t('total')} value={formatValue(query.data)} />
      )}
    </>
  );
}
