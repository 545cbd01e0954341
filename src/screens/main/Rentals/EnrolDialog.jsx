import {coverageSchema} from '@aisleworks/domain/features/rentals/units.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import {showSuccessToast} from '../../../utils/toasts.js';
import CoverageFields from './CoverageFields.jsx';
import {sendEnrolment} from './unitRequests.js';

/** Enrols `stocks` (`[{itemId, lotOrSerial}]`) with the same warranty and subscription dates. */
export default function EnrolDialog({
  stocks: initialStocks,
  onEnrolled,
  onClose,
}) {
  const {t} = useTranslation('rentals');
  const dispatch = useDispatch();
  // A sync can remove serials from the caller's list. The server then refuses them by name.
  const [stocks] = useState(initialStocks);
  const count = stocks.length;

  async function enrolStocks(coverage, {unconfirmedValues}) {
    await dispatch(sendEnrolment(stocks, coverage, unconfirmedValues));
    showSuccessToast(t('enrol.confirmed', {count}));
    onEnrolled?.();
  }

  return (
    <FormDialog
      title={t('enrol.title')}
      schema={coverageSchema}
      initialValues={{warrantyEnd: null, subscriptionEnd: null}}
      submitLabel={t('enrol.title')}
      onSubmit={enrolStocks}
      onClose={onClose}>
      <AppText>
        {t('enrol.message', {count, serial: stocks[0].lotOrSerial})}
      </AppText>
      <CoverageFields />
    </FormDialog>
  );
}
