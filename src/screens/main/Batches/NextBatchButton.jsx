import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import useNextBatch from './useNextBatch.js';

export default function NextBatchButton() {
  const {t} = useTranslation('batches');
  const {openNextBatch, isLoading} = useNextBatch();
  return (
    <AppButton
      icon="cart-arrow-right"
      label={t('next.button')}
      isLoading={isLoading}
      onPress={openNextBatch}
    />
  );
}
