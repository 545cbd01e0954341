import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import {getValueLabels} from '../../../components/lists/columns.jsx';
import {
  createBinFilter,
  createChoiceFilter,
  createItemFilter,
  createUserFilter,
  listDateRangeFilters,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {getStockRoute} from '../../../components/pages/itemRoutes.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {
  describeEntryBins,
  describeEntryQty,
} from '../../../utils/describeStock.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import {createCategoryColumn} from './createCategoryColumn.js';

export default function StockHistoryScreen({navigation, route}) {
  const hasOneItem = Boolean(route.params?.itemId);
  const {t} = useTranslation('items');
  const {warehouse} = useWarehouse();
  const typeLabels = getValueLabels('transactionTypes');
  const categoryColumn = {
    ...createCategoryColumn(),
    isHidden: true,
  };

  const renderCard = entry => (
    <Card
      title={entry.itemName}
      subtitle={joinDetails(entry.sku, entry.lotOrSerial)}
      trailing={describeEntryQty(entry)}
      onPress={() => navigation.navigate(...getStockRoute(entry))}>
      <KeyValueRow
        label={joinDetails(typeLabels[entry.type], entry.refNumber)}
        value={describeEntryBins(entry)}
      />
      <AppText variant="caption">
        {joinDetails(
          formatTimestamp(entry.occurredAt),
          entry.userName,
          entry.reason,
        )}
      </AppText>
    </Card>
  );

  return (
    <RecordListScreen
      title={t('movements.title')}
      subtitle={warehouse.name}
      url="/stock-movements"
      searchLabel={t('search')}
      defaultSort="-occurredAt"
      columns={[
        {name: 'occurredAt', type: 'timestamp', isSortable: true},
        {
          name: 'type',
          label: t('movements.action'),
          width: 85,
          valueLabels: typeLabels,
        },
        categoryColumn,
        {name: 'sku', type: 'code', width: 100},
        {name: 'itemName', width: 170, isHidden: hasOneItem, isSecondary: true},
        {name: 'lotOrSerial', width: 125, isSecondary: true},
        {name: 'fromBinCode', label: t('movements.from'), width: 118},
        {name: 'toBinCode', label: t('movements.to'), width: 118},
        {name: 'refNumber', label: t('lists:order'), width: 95},
        {name: 'userName', width: 120, isSecondary: true},
        {name: 'reason', isHidden: true},
        {name: 'qty', type: 'number', width: 75},
        {
          name: 'qtyChange',
          label: t('history.change'),
          type: 'change',
          isHidden: !hasOneItem,
        },
        {name: 'unitCost', type: 'price', isHidden: true},
        {
          name: 'valueChange',
          label: t('movements.valueChange'),
          type: 'money',
          isHidden: true,
        },
      ]}
      filters={[
        createItemFilter(),
        createBinFilter(),
        createChoiceFilter(categoryColumn),
        createUserFilter('userId', t('common:fields.userName')),
        ...listDateRangeFilters('occurred'),
      ]}
      describeCount={values => t('lists:counts.movements', values)}
      getRoute={getStockRoute}
      renderRecord={renderCard}
      empty={{icon: 'history', title: t('history.empty')}}
    />
  );
}
