import {
  hasBulkBins,
  isPickFaceBin,
} from '@aisleworks/domain/features/replenishment/pickFaces.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

/** Opens the minimums and maximums of `item`, or of the only one of `bins`. */
export default function PickFaceButton({item, bins}) {
  const {t} = useTranslation('replenishment');
  const navigation = useNavigation();
  const {state} = useWarehouse();
  const isApplicable = item
    ? !item.deleted
    : bins.length === 1 && isPickFaceBin(bins[0]);
  return (
    isApplicable &&
    hasBulkBins(state) && (
      <AppButton
        isCompact
        variant="outline"
        icon="arrow-expand-vertical"
        label={t('pickFaces.open')}
        onPress={() =>
          navigation.push(
            'PickFaces',
            item ? {itemId: item.id} : {binId: bins[0].id},
          )
        }
      />
    )
  );
}
