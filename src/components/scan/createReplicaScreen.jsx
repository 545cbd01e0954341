import {useTranslation} from 'react-i18next';
import ReplicaRecordLoader from './ReplicaRecordLoader.jsx';

/** Returns a screen that shows `renderRecord(record, screenProps)` for its route's `id` in the replica's `collection`. */
export function createReplicaScreen({titleKey, collection}, renderRecord) {
  return function ReplicaScreen(props) {
    const {t} = useTranslation();
    return (
      <ReplicaRecordLoader
        title={t(titleKey)}
        collection={collection}
        id={props.route.params?.id}>
        {record => renderRecord(record, props)}
      </ReplicaRecordLoader>
    );
  };
}
