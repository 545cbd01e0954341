import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ChangeRows from '../../../components/records/ChangeRows.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useLayout from '../../../hooks/session/useLayout.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import {describeAction, describeAuthor} from './historyEntries.js';
import HistoryTable from './HistoryTable.jsx';

function HistoryCard({entry}) {
  const {t} = useTranslation();
  return (
    <Card
      title={describeAction(entry)}
      subtitle={joinDetails(
        describeAuthor(entry),
        formatTimestamp(entry.createdAt),
      )}
      trailing={
        <Badge label={t('home:history.version', {version: entry.version})} />
      }>
      <ChangeRows changes={entry.changes} />
    </Card>
  );
}

export default function RecordHistoryScreen({route: {params}}) {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const query = usePagedList(`/${params.collection}/${params.id}/history`);
  return (
    <Screen
      isFullWidth={isWide}
      hasList={!isWide}
      title={t('record.history')}
      subtitle={params.name}>
      {isWide ? (
        <HistoryTable query={query} />
      ) : (
        <CardList
          query={query}
          renderRecord={entry => <HistoryCard entry={entry} />}
          empty={{icon: 'history', title: t('home:history.empty')}}
        />
      )}
    </Screen>
  );
}
