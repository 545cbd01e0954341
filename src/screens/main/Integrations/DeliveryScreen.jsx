import {useTranslation} from 'react-i18next';
import Screen from '../../../components/layout/Screen.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import CopyableText from './CopyableText.jsx';
import DeliveryCard from './DeliveryCard.jsx';

export default function DeliveryScreen({route: {params}}) {
  const {t} = useTranslation('integrations', {keyPrefix: 'deliveries'});
  const url = `/webhooks/${params?.webhookId}/deliveries/${params?.id}`;
  return (
    <RecordLoader isPolled title={t('detailTitle')} url={url}>
      {delivery => (
        <Screen
          title={t('detailTitle')}
          footer={
            <WriteButton
              icon="send-outline"
              label={t('resend')}
              request={{url: `${url}/resend`}}
            />
          }>
          <DeliveryCard delivery={delivery} />
          <CopyableText
            label={t('content')}
            text={JSON.stringify(JSON.parse(delivery.body), null, 2)}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}
