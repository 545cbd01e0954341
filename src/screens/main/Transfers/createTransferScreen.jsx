import {useTranslation} from 'react-i18next';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';

/** Returns a screen that renders `Task` for the replicated transfer order `id`. */
export default function createTransferScreen(Task) {
  return function TransferTaskScreen({route}) {
    const {t} = useTranslation('transfers');
    return (
      <ReplicaRecordLoader
        title={t('work.title')}
        collection="transferOrders"
        id={route.params?.id}>
        {order => <Task order={order} />}
      </ReplicaRecordLoader>
    );
  };
}
