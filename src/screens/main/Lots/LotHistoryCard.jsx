import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import i18n from '../../../locales/i18n.js';
import {describeEntryBins} from '../../../utils/describeStock.js';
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

export function describeEvent({type, txnId, rentalType}) {
  return joinDetails(
    i18n.t(txnId ? `transactionTypes.${type}` : `lots:events.${type}`),
    rentalType && i18n.t(`rentals:types.${rentalType}`),
  );
}

/** Returns the `{label, value}` of each field that a history `entry` has. */
export function listEventDetails(entry) {
  return [...TEXT_FIELDS, ...DATE_FIELDS]
    .filter(field => entry[field])
    .map(field => ({
      label: i18n.t(`fields.${field}`),
      value: DATE_FIELDS.includes(field)
        ? formatDate(entry[field])
        : entry[field],
    }));
}

/** One movement or event in the history of a lot or serial. `showsQty` suits lots. */
export default function LotHistoryCard({entry, showsQty, actions}) {
  const {txnId} = entry;
  const qtyText = showsQty && txnId ? formatQty(entry.qty) : null;
  return (
    <Card
      title={describeEvent(entry)}
      subtitle={joinDetails(
        formatTimestamp(entry.createdAt),
        entry.userName,
        describeEntryBins(entry),
      )}
      trailing={entry.needsRepair ? <StatusBadge status="repair" /> : qtyText}
      actions={actions}>
      {listEventDetails(entry).map(detail => (
        <KeyValueRow key={detail.label} {...detail} />
      ))}
    </Card>
  );
}
