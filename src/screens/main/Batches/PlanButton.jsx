import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import DialogButton from '../../../components/base/DialogButton.jsx';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {sendWrite} from '../../../redux/api.js';
import {formatQty, joinDetails} from '../../../utils/format.js';
import {showErrorToast, showSuccessToast} from '../../../utils/toasts.js';
import LimitsDialog from './LimitsDialog.jsx';
import {PLAN_TIMEOUT_MS} from './useNextBatch.js';

/** Plans the sales orders of a list's `selection`, or else the `orderCount` orders that wait for a batch. */
export default function PlanButton({selection, orderCount}) {
  const {t} = useTranslation('batches', {keyPrefix: 'plan'});
  const dispatch = useDispatch();
  const {isOnline} = useSession();

  async function planOrders(values) {
    const orderIds = (await selection?.loadRecords())?.map(order => order.id);
    const {data: batches} = await dispatch(
      sendWrite({
        url: '/pick-batches/plan',
        data: {...values, orderIds},
        timeout: PLAN_TIMEOUT_MS,
      }),
    );
    const skippedCount =
      (orderIds?.length ?? orderCount) -
      sumBy(batches, batch => batch.orderIds.length);
    if (batches.length === 0) {
      showErrorToast({message: t('nothingPlanned')});
      return;
    }
    showSuccessToast(
      joinDetails(
        t('planned', {count: batches.length}),
        skippedCount > 0 && t('skipped', {count: skippedCount}),
      ),
    );
    selection?.clearSelection();
  }

  return (
    <DialogButton
      icon="map-marker-path"
      label={
        orderCount
          ? t('forOrders', {count: orderCount, qty: formatQty(orderCount)})
          : t('title')
      }
      disabled={!isOnline || !(selection || orderCount)}
      {...(selection && {isCompact: true, variant: 'outline'})}
      renderDialog={onClose => (
        <LimitsDialog
          title={t('title')}
          message={t('message')}
          submitLabel={t('title')}
          onSubmit={planOrders}
          onClose={onClose}>
          <CheckboxField
            name="isDraft"
            label={t('isDraft')}
            hint={t('isDraftHint')}
          />
        </LimitsDialog>
      )}
    />
  );
}
