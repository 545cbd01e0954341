import {createError} from '@aisleworks/domain/common/errors.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {sendWrite} from '../../../redux/api.js';
import {showSuccessToast} from '../../../utils/toasts.js';

/**
 * Places a hold, or lifts it when `isHeld`, after asking for the reason. `scope` is `lots` for `lot`
 * alone, or `trace` for `lot` and everything made from it, which are `lotCount` lots and serials.
 */
export default function HoldButton({
  lot: {itemId, lotOrSerial},
  isHeld,
  scope = 'lots',
  lotCount,
  ...buttonProps
}) {
  const {t} = useTranslation('lots');
  const dispatch = useDispatch();
  const {isOnline, isPermitted} = useSession();
  // The action is fixed when the dialog opens, so that another manager's change cannot invert it.
  const [openAction, setOpenAction] = useState(null);
  const action = openAction ?? (isHeld ? 'release' : 'hold');
  const getText = name =>
    t(`holds.${scope}.${action}.${name}`, {code: lotOrSerial, lotCount});

  async function sendAction(reason, {unconfirmedValues}) {
    const {changedCount} = await dispatch(
      sendWrite({
        url: `/${scope}/${action}`,
        data: {itemId, lotOrSerial, reason},
      }),
    );
    if (changedCount === 0 && unconfirmedValues[0]?.reason !== reason) {
      throw createError('ALREADY_DONE');
    }
    showSuccessToast(getText('confirmed'));
  }

  return (
    isPermitted('manage') && (
      <>
        <AppButton
          isCompact
          variant="outline"
          icon={isHeld ? 'lock-open-variant-outline' : 'lock-outline'}
          label={getText('button')}
          disabled={!isOnline}
          onPress={() => setOpenAction(action)}
          {...buttonProps}
        />
        {openAction && (
          <ReasonDialog
            title={getText('title')}
            message={getText('message')}
            submitLabel={getText('button')}
            onSubmit={sendAction}
            onClose={() => setOpenAction(null)}
          />
        )}
      </>
    )
  );
}
