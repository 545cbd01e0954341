import {
  allowUnorderedItem,
  receiveTask,
} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {useTranslation} from 'react-i18next';
import {createReplicaScreen} from '../../../components/scan/createReplicaScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import ReceiveGoods from './ReceiveGoods.jsx';

function ReceiveOrder({order}) {
  const {t} = useTranslation('receive');
  const scan = useScanTask(receiveTask, {name: 'receive', refId: order.id});
  const {error, resolution} = scan.outcome ?? {};

  function acceptUnorderedItem() {
    scan.changeDraft(({draft}) =>
      allowUnorderedItem(draft, resolution.item.id),
    );
    scan.applyResolution(resolution);
  }

  const errorAction =
    error?.code === 'NOT_ON_ORDER' && resolution?.item
      ? {label: t('unordered.accept'), onPress: acceptUnorderedItem}
      : undefined;
  return (
    <ReceiveGoods
      scan={{...scan, errorAction}}
      title={order.number}
      subtitle={order.supplierName}
    />
  );
}

export default createReplicaScreen(
  {titleKey: 'receive:title', collection: 'purchaseOrders'},
  order => <ReceiveOrder order={order} />,
);
