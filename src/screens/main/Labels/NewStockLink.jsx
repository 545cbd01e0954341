import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';

/** Opens the receipts of the purchase `order`, or without one this device's latest new stock. */
export default function NewStockLink({order}) {
  const {t} = useTranslation('labels');
  const navigation = useNavigation();
  const hasNewStock = useSelector(state =>
    order
      ? order.lines.some(line => line.qtyReceived > 0)
      : state.printJobs.newStock.length > 0,
  );
  return (
    hasNewStock && (
      <AppButton
        isCompact
        variant="outline"
        icon="label-multiple-outline"
        label={t(order ? 'newStock.receiptLabels' : 'newStock.title')}
        onPress={() =>
          navigation.navigate('NewStockLabels', order && {orderId: order.id})
        }
      />
    )
  );
}
