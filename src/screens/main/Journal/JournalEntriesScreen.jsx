import {useTranslation} from 'react-i18next';
import PeriodButton, {
  usePeriod,
} from '../../../components/form/PeriodButton.jsx';
import {createChoiceFilter} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {getStockRoute} from '../../../components/pages/itemRoutes.js';
import {createCategoryColumn} from '../Stock/createCategoryColumn.js';
import {listAccountColumns} from './journalReport.js';

export default function JournalEntriesScreen() {
  const {t} = useTranslation('journal', {keyPrefix: 'entries'});
  const {period, periodLabel} = usePeriod();
  return (
    <RecordListScreen
      title={t('title')}
      subtitle={periodLabel}
      url="/journal/entries"
      params={period}
      isSearchable={false}
      columns={[
        {name: 'sku', type: 'code'},
        {name: 'itemName'},
        {name: 'bookedOn', label: t('bookedOn'), type: 'date'},
        {
          name: 'occurredAt',
          label: t('occurredAt'),
          type: 'timestamp',
          isSecondary: true,
        },
        createCategoryColumn(),
        {name: 'refNumber', label: t('order'), width: 95},
        {name: 'reason', isSecondary: true},
        {name: 'userName', isHidden: true},
        {name: 'qtyChange', label: t('qty'), type: 'change'},
        {name: 'balance', label: t('balance'), type: 'money', width: 140},
      ]}
      filters={[listAccountColumns()[0], createCategoryColumn()].map(
        createChoiceFilter,
      )}
      getRoute={getStockRoute}
      footer={<PeriodButton period={period} />}
      empty={{icon: 'book-open-variant', title: t('empty')}}
    />
  );
}
