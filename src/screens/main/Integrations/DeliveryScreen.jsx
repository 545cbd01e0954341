import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import Screen from '../../../components/Screen.jsx';
import useSession from '../../../hooks/useSession.js';
import useWrite from '../../../hooks/useWrite.js';
import CopyableText from './CopyableText.jsx';
import DeliveryCard from './DeliveryCard.jsx';

export default function DeliveryScreen({route: {params}}) {
  const {t} = useTranslation('integrations', {keyPrefix: 'deliveries'});
  const {isOnline} = useSession();
  const {runWrite, isWriting} = useWrite();
  const url = `/webhooks/${params?.webhookId}/deliveries/${params?.id}`;
  return (
    <RecordLoader title={t('detailTitle')} url={url}>
      {delivery => (
        <Screen
          title={t('detailTitle')}
          footer={
            <AppButton
              icon="send-outline"
              label={t('resend')}
              disabled={!isOnline}
              isLoading={isWriting}
              onPress={() => runWrite({url: `${url}/resend`})}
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
