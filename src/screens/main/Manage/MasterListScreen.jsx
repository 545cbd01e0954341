import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import useRouteBuilder from '../../../hooks/session/useRouteBuilder.js';
import {MENU_ICONS} from './menuEntries.js';

/** Lists a master data `collection` with `getCardProps(record)` for its cards. A record opens `detailScreen` if the user may. */
export default function MasterListScreen({
  collection,
  formScreen,
  detailScreen = formScreen,
  getCardProps,
  ...listProps
}) {
  const {t, i18n} = useTranslation('manage', {keyPrefix: collection});
  const navigation = useNavigation();
  const buildRoute = useRouteBuilder();
  const formRoute = buildRoute(formScreen);
  const detailRoute = buildRoute(detailScreen);
  return (
    <RecordListScreen
      keepOffline
      title={t('title')}
      url={`/${collection}`}
      searchLabel={t('search')}
      describeCount={values => i18n.t(`lists:counts.${collection}`, values)}
      getRoute={detailRoute && (({id}) => [detailScreen, {id}])}
      renderRecord={record => (
        <Card
          {...getCardProps(record)}
          onPress={
            detailRoute &&
            (() => navigation.navigate(detailScreen, {id: record.id}))
          }
        />
      )}
      createAction={
        formRoute && {
          label: t('new'),
          onPress: () => navigation.navigate(formScreen),
        }
      }
      empty={{icon: MENU_ICONS[collection], title: t('empty')}}
      {...listProps}
    />
  );
}
