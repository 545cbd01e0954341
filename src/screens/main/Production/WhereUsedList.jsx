import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import {LINE_ITEM_COLUMNS} from '../../../components/pages/itemColumns.js';
import {getItemRoute} from '../../../components/pages/itemRoutes.js';
import PageLines from '../../../components/pages/PageLines.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import {formatQty, joinDetails} from '../../../utils/format.js';

/** The items that are made from `itemId`. Pressing one goes up a level. */
export default function WhereUsedList({itemId}) {
  const {t} = useTranslation('production');
  const navigation = useNavigation();
  const query = usePagedList(`/items/${itemId}/where-used`);
  return (
    <PageLines
      query={query}
      title={t('bom.views.whereUsed')}
      columns={[
        ...LINE_ITEM_COLUMNS,
        {name: 'revision', type: 'number'},
        {name: 'qtyPer', type: 'number', width: 120},
      ]}
      getRoute={getItemRoute}
      getKey={parent => parent.itemId}
      renderRecord={parent => (
        <Card
          title={parent.itemName}
          subtitle={joinDetails(
            parent.sku,
            t('bom.revision', {revision: parent.revision}),
          )}
          trailing={t('bom.perUnit', {qty: formatQty(parent.qtyPer)})}
          onPress={() => navigation.push('Bom', {itemId: parent.itemId})}
        />
      )}
      empty={{icon: 'file-tree-outline', title: t('bom.notUsed')}}
    />
  );
}
