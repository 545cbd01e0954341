import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import EmptyState from '../base/EmptyState.jsx';
import QueryStatus from '../base/QueryStatus.jsx';

/** The record does not exist, or its id is malformed. */
const MISSING_STATUSES = [404, 422];

/** The QueryStatus of a screen's record. A missing record offers a way back, because no retry can succeed. */
export default function RecordQueryStatus({query}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return MISSING_STATUSES.includes(query.error?.status) ? (
    <EmptyState
      icon="file-question-outline"
      title={t('recordMissing')}
      message={t('recordMissingHint')}
      action={{label: t('goBack'), onPress: navigation.goBack}}
    />
  ) : (
    <QueryStatus query={query} />
  );
}
