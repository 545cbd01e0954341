import {getHandoverNumber} from '@aisleworks/domain/rentals/units.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AppText from '../../../components/AppText.jsx';
import PdfButton from '../../../components/PdfButton.jsx';
import {selectOpenEntries} from '../../../redux/queueSlice.js';

/** Downloads the hand-over note, which exists once the server has the check-out. */
export default function HandoverButton({checkoutId}) {
  const {t} = useTranslation('rentals');
  const isUnsent = useSelector(state =>
    selectOpenEntries(state).some(entry => entry.transaction.id === checkoutId),
  );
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
