import {getHandoverNumber} from '@aisleworks/domain/features/rentals/units.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import PdfButton from '../../../components/records/PdfButton.jsx';
import useQueuedCheckout from './useQueuedCheckout.js';

/** Downloads the hand-over note, which exists once the server has the check-out. */
export default function HandoverButton({checkoutId}) {
  const {t} = useTranslation('rentals');
  const isUnsent = Boolean(useQueuedCheckout(checkoutId));
  return isUnsent ? (
    <AppText variant="caption">{t('handover.unsent')}</AppText>
  ) : (
    <PdfButton
      url={`/rental-checkouts/${checkoutId}/pdf`}
      name={getHandoverNumber(checkoutId)}
      label={t('handover.title')}
    />
  );
}
