import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

export default function PickFaceListScreen({navigation, route}) {
  const {t} = useTranslation('replenishment', {keyPrefix: 'pickFaces'});
  const {state, warehouse} = useWarehouse();
  const params = pick(route.params ?? {}, ['binId', 'itemId']);
  return (
    <RecordListScreen
      keepOffline
      title={t('title')}
      subtitle={
        state.get('bins', params.binId)?.code ??
        state.get('items', params.itemId)?.sku ??
        warehouse.name
      }
      url="/pick-faces"
      params={params}
      searchLabel={t('search')}
      describeCount={({count, qty}) => t('count', {count, qty})}
      columns={[
        {name: 'binCode', type: 'code', isSortable: true},
        {name: 'itemName', width: 240, isSortable: true},
        {name: 'sku', isSortable: true},
        {name: 'minQty', type: 'number', isSortable: true},
        {name: 'maxQty', type: 'number', isSortable: true},
      ]}
      getRoute={({id}) => ['PickFaceForm', {id}]}
      createAction={{
        label: t('new'),
        onPress: () => navigation.navigate('PickFaceForm', params),
      }}
      empty={{
        icon: 'arrow-expand-vertical',
        title: t('empty'),
        message: t('hint'),
      }}
    />
  );
}
