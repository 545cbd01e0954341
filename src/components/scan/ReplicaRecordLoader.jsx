import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWarehouseSelector} from '../../hooks/session/useWarehouse.js';
import EmptyState from '../base/EmptyState.jsx';
import Screen from '../layout/Screen.jsx';
import OrphanedDraftNotice from './OrphanedDraftNotice.jsx';

/** Renders `children(record)` while the replica holds the record, which a sync can remove at any time. */
export default function ReplicaRecordLoader({title, collection, id, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const record = useWarehouseSelector(state => state.get(collection, id));
  return record ? (
    children(record)
  ) : (
    <Screen worksOffline title={title}>
      <OrphanedDraftNotice collection={collection} id={id} />
      <EmptyState
        icon="file-hidden"
        title={t('notOnDevice.title')}
        message={t('notOnDevice.message')}
        action={{label: t('goBack'), onPress: navigation.goBack}}
      />
    </Screen>
  );
}
