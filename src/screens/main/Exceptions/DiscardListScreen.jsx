import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import RecordListScreen from '../../../components/records/RecordListScreen.jsx';
import TransactionLines from '../../../components/records/TransactionLines.jsx';
import useWrite from '../../../hooks/records/useWrite.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeTransaction} from '../../../utils/describeStock.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import {MENU_ICONS} from '../Manage/menuEntries.js';

function DiscardCard({discard}) {
  const {t} = useTranslation('manage', {keyPrefix: 'discards'});
  const {state} = useWarehouse();
  const {runWrite, isWriting} = useWrite();
  const {id, userName, authorName, createdAt, discardedAt, reviewedById} =
    discard;
  const lines = (discard.lines ?? []).map(line => ({
    qty: line.countedQty,
    ...line,
  }));
  const {title, detail} = describeTransaction(state, {...discard, lines});

  return (
    <Card
      title={title}
      subtitle={joinDetails(discard.refNumber, detail)}
      actions={
        !reviewedById && (
          <AppButton
            isCompact
            icon="check"
            label={t('markReviewed')}
            isLoading={isWriting}
            onPress={() =>
              runWrite({url: `/discarded-stock-txns/${id}/review`})
            }
          />
        )
      }>
      <Notice
        tone={reviewedById ? 'neutral' : 'warning'}
        message={discard.error ?? t('neverSent')}
      />
      <TransactionLines lines={lines} />
      <KeyValueRow label={t('reason')} value={discard.reason} />
      <KeyValueRow
        label={t('author')}
        value={joinDetails(
          authorName ?? userName,
          createdAt && formatTimestamp(createdAt),
        )}
      />
      <KeyValueRow
        label={t('discardedBy')}
        value={joinDetails(userName, formatTimestamp(discardedAt))}
      />
      <KeyValueRow label={t('reviewedBy')} value={discard.reviewedByName} />
    </Card>
  );
}

export default function DiscardListScreen() {
  const {t} = useTranslation('manage', {keyPrefix: 'discards'});
  return (
    <RecordListScreen
      isPolled
      isSearchable={false}
      title={t('title')}
      url="/discarded-stock-txns"
      filters={[
        {value: 'open', label: t('toReview'), params: {reviewed: false}},
        {
          value: 'reviewed',
          label: t('reviewed'),
          params: {reviewed: true},
          empty: {icon: MENU_ICONS.discards, title: t('noneReviewed')},
        },
      ]}
      renderRecord={discard => <DiscardCard discard={discard} />}
      empty={{
        icon: MENU_ICONS.discards,
        title: t('empty'),
        message: t('emptyHint'),
      }}
    />
  );
}
