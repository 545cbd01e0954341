import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import QueryTable from '../../../components/pages/QueryTable.jsx';
import RecordLink from '../../../components/pages/RecordLink.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import {describeEntryQty} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import {getOrderScreen} from './getOrderScreen.js';
import {describeEntryDetails} from './LedgerEntryCard.jsx';
import ReversalButton from './ReversalButton.jsx';

const PAGE_SIZE = 15;

export default function ItemHistoryTable({item, lotOrSerial}) {
  const {t} = useTranslation('items');
  const query = usePagedList('/ledger-entries', {
    params: {itemId: item.id, lotOrSerial, limit: PAGE_SIZE},
    keepsPreviousResult: false,
  });
  return (
    <QueryTable
      title={t('tabs.history')}
      query={query}
      columns={[
        {name: 'occurredAt', label: t('common:fields.date'), type: 'timestamp'},
        {
          name: 'type',
          label: t('history.action'),
          width: 100,
          render: ({type}) => t(`common:transactionTypes.${type}`),
        },
        {
          name: 'refNumber',
          label: t('history.document'),
          width: 135,
          minWidth: 110,
          render: ({refNumber, refType, refId}) =>
            refNumber && (
              <RecordLink
                numberOfLines={1}
                text={refNumber}
                screen={getOrderScreen(refType)}
                params={{id: refId}}
              />
            ),
        },
        {
          name: 'details',
          width: 300,
          render: entry => (
            <AppText variant="caption" numberOfLines={2}>
              {joinDetails(
                describeEntryDetails(t, item, entry),
                entry.userName,
              )}
            </AppText>
          ),
        },
        {
          name: 'qtyChange',
          label: t('history.change'),
          type: 'number',
          width: 105,
          render: describeEntryQty,
        },
        {
          name: 'balanceAfter',
          label: t('history.balance'),
          type: 'number',
          width: 90,
        },
        {
          name: 'reversal',
          label: t('history.correction'),
          width: 130,
          minWidth: 100,
          isNumeric: true,
          permission: 'manage',
          render: entry => <ReversalButton entry={entry} />,
        },
      ]}
      emptyMessage={t('history.empty')}
    />
  );
}
