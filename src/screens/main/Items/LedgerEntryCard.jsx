import {subtractDecimals} from '@aisleworks/domain/common/decimal.js';
import {listPalletCodes} from '@aisleworks/domain/ledger/pallets.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import RecordLinkRow from '../../../components/pages/RecordLinkRow.jsx';
import useRouteBuilder from '../../../hooks/session/useRouteBuilder.js';
import {
  describeEntryBins,
  describeLot,
  describePallet,
} from '../../../utils/describeStock.js';
import {
  formatQtyChange,
  formatTimestamp,
  joinDetails,
} from '../../../utils/format.js';
import {getOrderScreen} from './getOrderScreen.js';
import ReversalButton from './ReversalButton.jsx';

/** Returns the bins, lot and reason of a ledger `entry` of `item`. */
export function describeEntryDetails(t, item, entry) {
  return joinDetails(
    describeEntryBins(entry),
    describeLot(item, entry),
    describePallet(listPalletCodes([entry]).join(' → ')),
    entry.qty === 0 && t('items:history.costOnly'),
    entry.reason,
  );
}

export default function LedgerEntryCard({item, entry}) {
  const {t} = useTranslation('items');
  const route = useRouteBuilder()(getOrderScreen(entry.refType));
  return (
    <Card
      title={joinDetails(
        t(`common:transactionTypes.${entry.type}`),
        entry.refNumber,
      )}
      subtitle={joinDetails(formatTimestamp(entry.occurredAt), entry.userName)}
      trailing={<ReversalButton entry={entry} />}>
      <QuantityStrip
        values={[
          [
            t('history.before'),
            subtractDecimals(entry.balanceAfter, entry.qtyChange),
          ],
          entry.qtyChange === 0
            ? [t('history.moved'), entry.qty]
            : [t('history.change'), formatQtyChange(entry.qtyChange)],
          [t('history.balance'), entry.balanceAfter],
        ]}
      />
      <AppText variant="caption">
        {describeEntryDetails(t, item, entry)}
      </AppText>
      {route && (
        <RecordLinkRow
          screen={route[0]}
          id={entry.refId}
          label={t('history.document')}
          value={entry.refNumber}
        />
      )}
    </Card>
  );
}
