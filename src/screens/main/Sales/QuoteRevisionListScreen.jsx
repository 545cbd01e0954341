import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ChangeRows from '../../../components/records/ChangeRows.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useResource from '../../../hooks/records/useResource.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';

const MAX_LISTED_CHANGE_COUNT = 8;

export default function QuoteRevisionListScreen({navigation, route}) {
  const {t} = useTranslation('sales');
  const formatAmount = useMoneyFormatter();
  const {id} = route.params ?? {};
  const {data: quote} = useResource(`/quotes/${id}`, {keepOffline: true});
  const query = usePagedList(`/quotes/${id}/revisions`, {keepOffline: true});

  function renderRevision({revision, userName, createdAt, total, changes}) {
    const unlistedCount = changes.length - MAX_LISTED_CHANGE_COUNT;
    return (
      <Card
        title={t('quote.revision', {revision})}
        subtitle={joinDetails(userName, formatTimestamp(createdAt))}
        trailing={formatAmount(total)}
        onPress={() =>
          navigation.navigate('QuoteRevision', {id, revision: String(revision)})
        }>
        <ChangeRows changes={changes.slice(0, MAX_LISTED_CHANGE_COUNT)} />
        {unlistedCount > 0 && (
          <AppText variant="caption">
            {t('quote.moreChanges', {count: unlistedCount})}
          </AppText>
        )}
      </Card>
    );
  }

  return (
    <Screen hasList title={t('quote.revisions')} subtitle={quote?.number}>
      <CardList
        query={query}
        getKey={({revision}) => revision}
        renderRecord={renderRevision}
      />
    </Screen>
  );
}
