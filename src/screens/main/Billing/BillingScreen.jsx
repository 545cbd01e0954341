import {addDays, getMonthStart} from '@aisleworks/domain/common/dates.js';
import {upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {
  createPeriodColumn,
  getValueLabels,
} from '../../../components/lists/columns.jsx';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import BillingRunButton from './BillingRunButton.jsx';

function getSourceRoute({sourceType, sourceId, sourceNumber}) {
  return sourceType === 'rentalCheckout'
    ? ['Rentals', {search: sourceNumber}]
    : [upperFirst(sourceType), {id: sourceId}];
}

export default function BillingScreen() {
  const {t} = useTranslation('billing');
  const {today} = useWarehouse();
  const getMonthEnd = monthOffset =>
    addDays(getMonthStart(today, monthOffset + 1), -1);
  const datesByPreset = {
    today,
    lastMonth: getMonthEnd(-1),
    thisMonth: getMonthEnd(0),
    nextMonth: getMonthEnd(1),
  };
  const empty = {
    icon: 'check-circle-outline',
    title: t('empty'),
    message: t('emptyHint'),
  };
  return (
    <RecordListScreen
      title={t('title')}
      subtitle={t('reports:allWarehouses')}
      url="/billing-runs/due"
      isSearchable={false}
      presets={Object.entries(datesByPreset).map(([value, through]) => ({
        value,
        label: t(`presets.${value}`),
        params: {through},
        empty,
      }))}
      columns={[
        {name: 'sourceNumber', label: t('common:fields.number'), type: 'code'},
        {name: 'customerName', width: 200},
        {
          name: 'sourceType',
          label: t('common:fields.kind'),
          width: 110,
          valueLabels: getValueLabels('billing:sources'),
          isSecondary: true,
        },
        createPeriodColumn(),
        {
          name: 'invoiceCount',
          label: t('bookings:invoices.title'),
          type: 'number',
        },
        {name: 'total', label: t('bookings:beforeTax'), type: 'money'},
      ]}
      getRoute={getSourceRoute}
      renderButtons={(page, {through}) => (
        <BillingRunButton through={through} />
      )}
    />
  );
}
