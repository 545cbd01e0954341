import {OPPORTUNITY_STATUSES} from '@aisleworks/domain/features/sales/opportunities.js';
import {useTranslation} from 'react-i18next';
import {
  createCreatedAtColumn,
  getValueLabels,
} from '../../../components/lists/columns.jsx';
import {
  createChoiceFilter,
  createCustomerFilter,
  createUserFilter,
  listDateRangeFilters,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import OpportunityCard, {OpportunityBadge} from './OpportunityCard.jsx';

export default function OpportunityListScreen({navigation}) {
  const {t} = useTranslation('sales');
  const stageColumn = {
    name: 'stage',
    width: 150,
    isSortable: true,
    valueLabels: getValueLabels('sales:stages'),
    render: opportunity => <OpportunityBadge opportunity={opportunity} />,
  };
  return (
    <RecordListScreen
      keepOffline
      title={t('lists.Opportunities')}
      url="/opportunities"
      searchLabel={t('opportunity.search')}
      presets={OPPORTUNITY_STATUSES.map(status => ({
        value: status,
        label: t(`opportunity.status.${status}`),
        params: {status},
      }))}
      columns={[
        {
          name: 'name',
          label: t('opportunity.title'),
          type: 'code',
          width: 240,
          isSortable: true,
        },
        {name: 'customerName', width: 200, isSortable: true},
        stageColumn,
        {
          name: 'ownerName',
          width: 140,
          permission: 'audit',
          isSortable: true,
          isSecondary: true,
        },
        {name: 'externalId', isHidden: true},
        createCreatedAtColumn({isHidden: false, isSecondary: true}),
        {name: 'amount', type: 'money', isSortable: true},
      ]}
      filters={[
        createChoiceFilter(stageColumn),
        createCustomerFilter(),
        createUserFilter('ownerId', t('common:fields.ownerName')),
        ...listDateRangeFilters('created'),
      ]}
      describeCount={values => t('lists:counts.opportunities', values)}
      getRoute={({id}) => ['Opportunity', {id}]}
      renderRecord={opportunity => (
        <OpportunityCard
          opportunity={opportunity}
          onPress={() =>
            navigation.navigate('Opportunity', {id: opportunity.id})
          }
        />
      )}
      createPermission="sell"
      createAction={{
        label: t('opportunity.new'),
        onPress: () => navigation.navigate('OpportunityForm'),
      }}
      empty={{icon: 'bullseye-arrow', title: t('opportunity.empty')}}
    />
  );
}
