import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {MENU_ICONS} from './menuEntries.js';

/** Lists a master data `collection` as cards with `getCardProps(record)` that open `formScreen`. */
export default function MasterListScreen({
  collection,
  formScreen,
  getCardProps,
  ...listProps
}) {
  const {t} = useTranslation('manage', {keyPrefix: collection});
  const navigation = useNavigation();
  return (
    <RecordListScreen
      keepOffline
      title={t('title')}
      url={`/${collection}`}
      searchLabel={t('search')}
      renderRecord={record => (
        <Card
          {...getCardProps(record)}
          onPress={() => navigation.navigate(formScreen, {id: record.id})}
        />
      )}
      createAction={{
        label: t('new'),
        onPress: () => navigation.navigate(formScreen),
      }}
      empty={{icon: MENU_ICONS[collection], title: t('empty')}}
      {...listProps}
    />
  );
}
