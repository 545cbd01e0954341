import {OPPORTUNITY_STATUSES} from '@aisleworks/domain/features/sales/opportunities.js';
import {useTranslation} from 'react-i18next';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import OpportunityCard from './OpportunityCard.jsx';

export default function OpportunityListScreen({navigation}) {
  const {t} = useTranslation('sales');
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
      renderRecord={opportunity => (
        <OpportunityCard
          opportunity={opportunity}
          onPress={() =>
            navigation.navigate('Opportunity', {id: opportunity.id})
          }
        />
      )}
      createAction={{
        label: t('opportunity.new'),
        onPress: () => navigation.navigate('OpportunityForm'),
      }}
      empty={{icon: 'bullseye-arrow', title: t('opportunity.empty')}}
    />
  );
}
