import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import {formatQtyWithUnit, joinDetails} from '../../../utils/format.js';

export default function ItemCard({item, onHand}) {
  const {t} = useTranslation('items');
  const navigation = useNavigation();
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(
        item.sku,
        item.tracking !== 'none' && t(`common:tracking.${item.tracking}`),
        item.deleted && t('common:status.deleted'),
      )}
      trailing={formatQtyWithUnit(onHand, item.uom)}
      onPress={() => navigation.navigate('Item', {id: item.id})}
    />
  );
}
