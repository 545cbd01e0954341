import {useTranslation} from 'react-i18next';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useResource from '../../../hooks/records/useResource.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import BatchDetails from './BatchDetails.jsx';

export default function BatchScreen({route}) {
  const {t} = useTranslation('batches');
  const query = useResource(`/pick-batches/${route.params.id}`, {
    pollingInterval: usePollingInterval(true),
  });
  return (
    <Screen title={query.data?.number ?? t('batch')}>
      {query.data ? (
        <BatchDetails batch={query.data} />
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}
