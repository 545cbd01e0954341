import {SUBSCRIPTION_STATUSES} from '@aisleworks/domain/features/subscriptions/subscriptions.js';
import {useTranslation} from 'react-i18next';
import {createStatusColumn} from '../../../components/lists/columns.jsx';
import {
  createCustomerFilter,
  createItemFilter,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {listStatusPresets} from '../../../components/lists/statusFilters.js';
import useSession from '../../../hooks/session/useSession.js';

export default function SubscriptionListScreen({navigation}) {
  const {t} = useTranslation('billing');
  const {isPermitted} = useSession();
  return (
    <RecordListScreen
      keepOffline
      title={t('subscriptions.title')}
      url="/subscriptions"
      searchLabel={t('subscriptions.search')}
      presets={listStatusPresets(SUBSCRIPTION_STATUSES, SUBSCRIPTION_STATUSES)}
      columns={[
        {name: 'number', type: 'code', isSortable: true},
        {name: 'customerName', width: 200, isSortable: true},
        {name: 'serial', width: 130, isSecondary: true},
        {name: 'startDate', type: 'date', isSortable: true, isHidden: true},
        {
          name: 'intervalMonths',
          label: t('subscriptions.interval'),
          exportLabel: t('common:fields.intervalMonths'),
          width: 130,
          isSortable: true,
          render: ({intervalMonths: count}) =>
            t('subscriptions.every', {count}),
        },
        {name: 'nextBillingDate', type: 'date', isSortable: true},
        createStatusColumn(SUBSCRIPTION_STATUSES),
        {
          name: 'total',
          label: t('subscriptions.perPeriod'),
          type: 'money',
          isSortable: true,
        },
      ]}
      filters={[createCustomerFilter(), createItemFilter()]}
      describeCount={values => t('subscriptions.count', values)}
      getRoute={({id}) => ['Subscription', {id}]}
      createAction={
        isPermitted('sell') && {
          label: t('subscriptions.new'),
          onPress: () => navigation.navigate('SubscriptionForm'),
        }
      }
      empty={{icon: 'autorenew', title: t('subscriptions.empty')}}
    />
  );
}
