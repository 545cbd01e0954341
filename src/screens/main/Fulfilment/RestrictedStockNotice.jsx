import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {
  createRestrictionError,
  getStockRestriction,
} from '@aisleworks/domain/ledger/availability.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Notice from '../../../components/base/Notice.jsx';
import useConfirm from '../../../hooks/session/useConfirm.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {confirmTransaction} from '../../../redux/queue/queueActions.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {showErrorToast} from '../../../utils/toasts.js';

/** Warns that `order` holds stock that cannot ship, and leads to unpacking and unpicking it. */
export default function RestrictedStockNotice({order}) {
  const {t} = useTranslation('lots');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const {isPermitted} = useSession();
  const {state, today} = useWarehouse();
  const getRestriction = line => getStockRestriction(state, line, today);
  const stock = order.pickedStock.find(getRestriction);
  if (!stock || !UNSHIPPED_STATUSES.includes(order.status)) {
    return null;
  }

  async function startReplacement() {
    const cartons = order.cartons.filter(carton =>
      carton.lines.some(getRestriction),
    );
    const question = {
      title: t('replace.unpackTitle', {count: cartons.length}),
      message: t('replace.unpackMessage', {
        numbers: cartons.map(carton => carton.number).join(', '),
      }),
      confirmLabel: t('fulfilment:pack.unpack'),
    };
    if (cartons.length > 0 && !(await requestConfirmation(question))) {
      return;
    }
    for (const {id} of cartons) {
      await dispatch(
        confirmTransaction({type: 'unpack', refId: order.id, cartonId: id}),
      );
    }
    navigation.navigate('UnpickOrder', {id: order.id});
  }

  return (
    <Notice
      tone="danger"
      title={t('replace.title')}
      message={getErrorMessage(
        createRestrictionError(state, stock, getRestriction(stock)),
      )}
      action={
        isPermitted('fulfil') && {
          label: t('replace.button'),
          onPress: () => startReplacement().catch(showErrorToast),
        }
      }
    />
  );
}
