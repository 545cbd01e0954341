import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import {
  formatDate,
  formatQty,
  formatTimestamp,
  joinDetails,
} from '../../../utils/format.js';

const TEXT_FIELDS = ['customerName', 'conditionNote', 'reason', 'note'];
const DATE_FIELDS = [
  'expiryDate',
  'previousExpiryDate',
  'dueDate',
  'warrantyEnd',
  'subscriptionEnd',
];

/** One movement or event in the history of a lot or serial. `showsQty` suits lots. */
export default function LotHistoryCard({entry, showsQty, actions}) {
  const {t} = useTranslation('lots');
  const {type, txnId, rentalType, fromBinCode, toBinCode} = entry;
  const qtyText = showsQty && txnId ? formatQty(entry.qty) : null;
  return (
    <Card
      title={joinDetails(
        t(txnId ? `common:transactionTypes.${type}` : `events.${type}`),
        rentalType && t(`rentals:types.${rentalType}`),
      )}
      subtitle={joinDetails(
        formatTimestamp(entry.createdAt),
        entry.userName,
        [fromBinCode, toBinCode].filter(Boolean).join(' → '),
      )}
      trailing={entry.needsRepair ? <StatusBadge status="repair" /> : qtyText}
      actions={actions}>
      {[...TEXT_FIELDS, ...DATE_FIELDS].map(field => (
        <KeyValueRow
          key={field}
          label={t(`common:fields.${field}`)}
          value={
            DATE_FIELDS.includes(field)
              ? formatDate(entry[field])
              : entry[field]
          }
        />
      ))}
    </Card>
  );
}
