import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import Columns from '../../../components/layout/Columns.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import QueryTable from '../../../components/pages/QueryTable.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useResource from '../../../hooks/records/useResource.js';
import {describeExport} from './describeExport.js';
import PendingCard from './PendingCard.jsx';

const HISTORY_PARAMS = {limit: 20};

export default function ExportHistoryScreen() {
  const {t} = useTranslation('accounting');
  const pendingQuery = useResource('/accounting-exports/pending');
  const historyQuery = usePagedList('/accounting-exports', {
    params: HISTORY_PARAMS,
  });
  return (
    <Screen isFullWidth title={t('reports:reports.accountingExports.title')}>
      <AppText variant="caption">{t('hint')}</AppText>
      {pendingQuery.data ? (
        <Columns>
          {pendingQuery.data.data.map(pending => (
            <PendingCard key={pending.family} pending={pending} />
          ))}
        </Columns>
      ) : (
        <QueryStatus query={pendingQuery} />
      )}
      <QueryTable
        title={t('history')}
        query={historyQuery}
        columns={[
          {
            name: 'format',
            label: t('contents'),
            type: 'code',
            width: 220,
            render: describeExport,
          },
          {
            name: 'createdAt',
            label: t('common:fields.date'),
            type: 'timestamp',
          },
          {name: 'userName'},
          {
            name: 'documentCount',
            label: t('documents'),
            type: 'number',
            width: 100,
          },
          {name: 'total', type: 'money'},
        ]}
        getRoute={({id}) => ['AccountingExportFiles', {id}]}
        emptyMessage={t('noHistory')}
      />
    </Screen>
  );
}
