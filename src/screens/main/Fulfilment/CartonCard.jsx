import {mergeLines} from '@aisleworks/domain/ledger/lines.js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import useConfirm from '../../../hooks/session/useConfirm.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {confirmTransaction} from '../../../redux/queue/queueActions.js';
import {formatQty} from '../../../utils/format.js';
import {showErrorToast} from '../../../utils/toasts.js';

export default function CartonCard({order, carton}) {
  const {t} = useTranslation('fulfilment');
  const dispatch = useDispatch();
  const requestConfirmation = useConfirm();
  const {state} = useWarehouse();

  async function unpackCarton() {
    if (
      await requestConfirmation({
        title: t('pack.unpackTitle', {number: carton.number}),
        message: t('pack.unpackMessage'),
        confirmLabel: t('pack.unpack'),
      })
    ) {
      dispatch(
        confirmTransaction({
          type: 'unpack',
          refId: order.id,
          cartonId: carton.id,
        }),
      ).catch(showErrorToast);
    }
  }

  return (
    <Card
      title={carton.number}
      subtitle={t('pack.cartonIndex', {
        index: order.cartons.indexOf(carton) + 1,
        count: order.cartons.length,
      })}
      trailing={t('pack.kilograms', {weight: formatQty(carton.weightKg)})}
      actions={
        <>
          <AppButton
            isCompact
            variant="outline"
            label={t('pack.unpack')}
            onPress={unpackCarton}
          />
          <ModuleSlot name="cartonActions" order={order} carton={carton} />
        </>
      }>
      {mergeLines(carton.lines, line => line.itemId).map(({itemId, qty}) => (
        <KeyValueRow
          key={itemId}
          label={state.get('items', itemId).name}
          value={formatQty(qty)}
        />
      ))}
    </Card>
  );
}
