import {DELIVERY_STATUSES} from '@aisleworks/domain/features/integrations/webhooks.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import FilterChips from '../../../components/base/FilterChips.jsx';
import Notice from '../../../components/base/Notice.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import {listStatusPresets} from '../../../components/lists/statusFilters.js';
import EditButton from '../../../components/records/EditButton.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useLayout from '../../../hooks/session/useLayout.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import DeliveryCard from './DeliveryCard.jsx';
import SecretDialog from './SecretDialog.jsx';
import WebhookCard from './WebhookCard.jsx';

function WebhookDetails({webhook, url}) {
  const {t} = useTranslation('integrations');
  const navigation = useNavigation();
  const {isWide} = useLayout();
  const [status, setStatus] = useState();
  const [isSecretOpen, setIsSecretOpen] = useState(false);
  const query = usePagedList(`${url}/deliveries`, {
    params: {status},
    pollingInterval: usePollingInterval(true),
  });
  const statusOptions = [
    {label: t('common:all')},
    ...listStatusPresets(DELIVERY_STATUSES),
  ];
  const summary = (
    <>
      {!webhook.active && (
        <Notice tone="warning" message={t('webhooks.offNotice')} />
      )}
      <WebhookCard
        webhook={webhook}
        actions={
          <AppButton
            isCompact
            variant="outline"
            icon="key-outline"
            label={t('webhooks.secret')}
            onPress={() => setIsSecretOpen(true)}
          />
        }
      />
    </>
  );
  return (
    <Screen
      hasList
      aside={summary}
      title={webhook.name}
      footer={
        <>
          <EditButton screen="WebhookForm" id={webhook.id} />
          <WriteButton
            label={t('webhooks.test')}
            request={{url: `${url}/test`}}
            onSuccess={() => setStatus(undefined)}
          />
        </>
      }>
      <CardList
        query={query}
        header={
          <>
            {!isWide && summary}
            <SectionTitle>{t('deliveries.title')}</SectionTitle>
            <FilterChips
              options={statusOptions}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        renderRecord={delivery => (
          <DeliveryCard
            delivery={delivery}
            onPress={() =>
              navigation.navigate('WebhookDelivery', {
                webhookId: webhook.id,
                id: delivery.id,
              })
            }
          />
        )}
        empty={{icon: 'send-outline', title: t('deliveries.empty')}}
      />
      {isSecretOpen && (
        <SecretDialog webhookUrl={url} onClose={() => setIsSecretOpen(false)} />
      )}
    </Screen>
  );
}

export default function WebhookScreen({route}) {
  const {t} = useTranslation('integrations');
  const url = `/webhooks/${route.params?.id}`;
  return (
    <RecordLoader isPolled title={t('webhooks.title')} url={url}>
      {webhook => <WebhookDetails webhook={webhook} url={url} />}
    </RecordLoader>
  );
}
