import {SALES_ORDER_ACTIONS} from '@aisleworks/domain/features/sales/salesOrders.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {sendWrite} from '../../../redux/api.js';

export default function HoldOrderButton({order: {id, number, status, isHeld}}) {
  const {t} = useTranslation('reservations');
  const dispatch = useDispatch();
  const {isOnline} = useSession();
  const [isAsking, setIsAsking] = useState(false);
  const url = `/sales-orders/${id}`;
  const canHold = SALES_ORDER_ACTIONS.hold.includes(status);

  return (
    <>
      {canHold && isHeld && (
        <WriteButton
          isCompact
          variant="outline"
          icon="play"
          label={t('resume')}
          request={{url: `${url}/resume`}}
          successMessage={t('resumed', {number})}
        />
      )}
      {canHold && !isHeld && (
        <AppButton
          isCompact
          variant="outline"
          icon="pause"
          label={t('hold')}
          disabled={!isOnline}
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <ReasonDialog
          title={t('holdTitle', {number})}
          message={t('holdMessage')}
          presets={t('holdPresets', {returnObjects: true})}
          submitLabel={t('hold')}
          onSubmit={reason =>
            dispatch(sendWrite({url: `${url}/hold`, data: {reason}}))
          }
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
