import {useTranslation} from 'react-i18next';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {listWebhookColumns} from './integrationColumns.jsx';
import WebhookCard from './WebhookCard.jsx';

export default function WebhookListScreen({navigation}) {
  const {t} = useTranslation('integrations', {keyPrefix: 'webhooks'});
  return (
    <RecordListScreen
      isPolled
      title={t('title')}
      url="/webhooks"
      searchLabel={t('search')}
      columns={listWebhookColumns()}
      describeCount={values => t('count', values)}
      getRoute={({id}) => ['Webhook', {id}]}
      renderRecord={webhook => (
        <WebhookCard
          webhook={webhook}
          onPress={() => navigation.navigate('Webhook', {id: webhook.id})}
        />
      )}
      createAction={{
        label: t('new'),
        onPress: () => navigation.navigate('WebhookForm'),
      }}
      empty={{icon: 'webhook', title: t('empty')}}
    />
  );
}
