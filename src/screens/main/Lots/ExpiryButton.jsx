import {dateField, makeOptional} from '@aisleworks/domain/common/fields.js';
import {expiryInputSchema} from '@aisleworks/domain/features/lots/lots.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import DateField from '../../../components/form/DateField.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {sendWrite} from '../../../redux/api.js';
import {showSuccessToast} from '../../../utils/toasts.js';

const schema = expiryInputSchema
  .pick({reason: true})
  .extend({expiryDate: makeOptional(dateField)});

export default function ExpiryButton({lot}) {
  const {t} = useTranslation('lots');
  const dispatch = useDispatch();
  const {isOnline, isPermitted} = useSession();
  // The lot as it was when the dialog opened.
  const [openedLot, setOpenedLot] = useState(null);
  const {itemId, lotOrSerial} = lot;

  async function correctDate({expiryDate = null, reason}, {unconfirmedValues}) {
    const expectedDates = [openedLot, ...unconfirmedValues].map(
      values => values.expiryDate ?? null,
    );
    await dispatch(
      sendWrite({
        url: '/lots/expiry',
        data: {itemId, lotOrSerial, expiryDate, expectedDates, reason},
      }),
    );
    showSuccessToast(t('expiry.confirmed', {code: lotOrSerial}));
  }

  return (
    isPermitted('manage') && (
      <>
        <AppButton
          isCompact
          variant="outline"
          icon="calendar-edit"
          label={t('expiry.button')}
          disabled={!isOnline}
          onPress={() => setOpenedLot(lot)}
        />
        {openedLot && (
          <FormDialog
            title={t('expiry.title', {code: lotOrSerial})}
            schema={schema}
            initialValues={{expiryDate: lot.expiryDate, reason: ''}}
            submitLabel={t('common:save')}
            onSubmit={correctDate}
            onClose={() => setOpenedLot(null)}>
            <DateField
              name="expiryDate"
              label={t('common:fields.expiryDate')}
            />
            <TextField name="reason" label={t('common:fields.reason')} />
          </FormDialog>
        )}
      </>
    )
  );
}
