import {useTranslation} from 'react-i18next';
import {
  createUnitColumn,
  getValueLabels,
} from '../../../components/lists/columns.jsx';
import {
  createCategoryFilter,
  createChoiceFilter,
  createSupplierFilter,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import useSession from '../../../hooks/session/useSession.js';
import ItemCard from './ItemCard.jsx';

export default function ItemListScreen({navigation}) {
  const {t} = useTranslation('items');
  const canEdit = useSession().isPermitted('manage');
  const trackingColumn = {
    name: 'tracking',
    width: 130,
    valueLabels: getValueLabels('tracking'),
    isSortable: true,
    isHidden: true,
  };

  return (
    <RecordListScreen
      keepOffline
      title={t('title')}
      url="/items"
      searchLabel={t('search')}
      hasDeletedFilter={canEdit}
      columns={[
        {name: 'sku', type: 'code', width: 110, isSortable: true},
        {name: 'name', width: 210, isSortable: true},
        {name: 'category', width: 110, isSortable: true},
        {name: 'supplierName', width: 150, isSecondary: true},
        {name: 'supplierCode', width: 120, isHidden: true},
        {name: 'barcode', width: 140, isHidden: true},
        trackingColumn,
        {
          name: 'weightKg',
          type: 'number',
          width: 100,
          isSortable: true,
          isHidden: true,
        },
        {
          name: 'leadTimeDays',
          type: 'number',
          width: 125,
          isSortable: true,
          isHidden: true,
        },
        {
          name: 'reorderPoint',
          type: 'number',
          width: 110,
          isSortable: true,
          isSecondary: true,
        },
        {
          name: 'onHand',
          label: t('onHand'),
          type: 'number',
          width: 90,
          isSortable: true,
        },
        {name: 'reservedQty', type: 'number', isHidden: true},
        {name: 'availableQty', type: 'number'},
        {name: 'incomingQty', type: 'number', isHidden: true},
        createUnitColumn(),
        {
          name: 'averageCost',
          label: t('averageCost'),
          type: 'price',
          permission: 'viewCosts',
          isHidden: true,
        },
        {
          name: 'unitCost',
          type: 'price',
          permission: 'viewCosts',
          isSortable: true,
          isSecondary: true,
        },
        {
          name: 'unitPrice',
          type: 'price',
          permission: 'viewPrices',
          isSortable: true,
        },
      ]}
      filters={[
        createCategoryFilter(),
        createSupplierFilter(),
        createChoiceFilter(trackingColumn),
      ]}
      describeCount={values => t('lists:counts.items', values)}
      getRoute={({id}) => ['Item', {id}]}
      renderRecord={item => <ItemCard item={item} onHand={item.onHand} />}
      createAction={
        canEdit && {
          label: t('new'),
          onPress: () => navigation.navigate('ItemForm'),
        }
      }
      empty={{icon: 'cube-outline', title: t(canEdit ? 'empty' : 'noItems')}}
    />
  );
}
