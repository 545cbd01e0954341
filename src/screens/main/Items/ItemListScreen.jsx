import {useTranslation} from 'react-i18next';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import ItemCard from './ItemCard.jsx';

export default function ItemListScreen({navigation}) {
  const {t} = useTranslation('items');
  return (
    <RecordListScreen
      keepOffline
      title={t('title')}
      url="/items"
      searchLabel={t('search')}
      hasDeletedFilter
      renderRecord={item => <ItemCard item={item} onHand={item.onHand} />}
      createAction={{
        label: t('new'),
        onPress: () => navigation.navigate('ItemForm'),
      }}
      empty={{icon: 'cube-outline', title: t('empty')}}
    />
  );
}
