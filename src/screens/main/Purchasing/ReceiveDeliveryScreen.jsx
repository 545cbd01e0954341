import {directReceiveTask} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import {createReplicaScreen} from '../../../components/scan/createReplicaScreen.jsx';
import ItemChoiceDialog from '../../../components/scan/ItemChoiceDialog.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import ReceiveGoods from './ReceiveGoods.jsx';

export const DELIVERY_TASK_NAME = 'receiveDelivery';

function ReceiveDelivery({supplier}) {
  const {t} = useTranslation('receive');
  const [isChoosingItem, setIsChoosingItem] = useState(false);
  const scan = useScanTask(directReceiveTask, {
    name: DELIVERY_TASK_NAME,
    refId: supplier.id,
  });
  return (
    <ReceiveGoods
      scan={scan}
      title={supplier.name}
      subtitle={t('unordered.title')}
      empty={{
        icon: 'truck-delivery-outline',
        title: t('unordered.empty'),
        message: t('unordered.emptyHint'),
      }}
      actions={
        <AppButton
          isCompact
          variant="text"
          icon="plus"
          label={t('scan:chooseItem')}
          onPress={() => setIsChoosingItem(true)}
        />
      }>
      {isChoosingItem && (
        <ItemChoiceDialog
          onChoose={item =>
            scan.setEditor({item, asksExpiry: true, stock: {qty: 1}})
          }
          onClose={() => setIsChoosingItem(false)}
        />
      )}
    </ReceiveGoods>
  );
}

/** Receives a delivery that has no order, from the supplier `id`. */
export default createReplicaScreen(
  {titleKey: 'receive:title', collection: 'suppliers'},
  supplier => <ReceiveDelivery supplier={supplier} />,
);
