import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';

/** Opens the output that this device reported on the work `order`. */
export default function OutputLabelsLink({order}) {
  const {t} = useTranslation('labels');
  const navigation = useNavigation();
  const hasOutput = useSelector(state =>
    state.printJobs.newStock.some(
      ({refId, lines}) => refId === order.id && lines.length > 0,
    ),
  );
  return (
    hasOutput && (
      <AppButton
        isCompact
        variant="outline"
        icon="label-multiple-outline"
        label={t('newStock.outputLabels')}
        onPress={() =>
          navigation.navigate('NewStockLabels', {workOrderId: order.id})
        }
      />
    )
  );
}
