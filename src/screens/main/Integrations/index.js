import ApiKeyFormScreen from './ApiKeyFormScreen.jsx';
import ApiKeyListScreen from './ApiKeyListScreen.jsx';
import DeliveryScreen from './DeliveryScreen.jsx';
import IntegrationsScreen from './IntegrationsScreen.jsx';
import OwnedKeyList from './OwnedKeyList.jsx';
import WebhookFormScreen from './WebhookFormScreen.jsx';
import WebhookListScreen from './WebhookListScreen.jsx';
import WebhookScreen from './WebhookScreen.jsx';

const permission = 'manage';

export default {
  userSections: [{component: OwnedKeyList, permission: 'manage'}],
  screens: [
    {name: 'Integrations', component: IntegrationsScreen, permission},
    {
      name: 'ApiKeys',
      component: ApiKeyListScreen,
      parentScreen: 'Integrations',
      permission,
    },
    {
      name: 'ApiKeyForm',
      component: ApiKeyFormScreen,
      parentScreen: 'ApiKeys',
      permission,
    },
    {
      name: 'Webhooks',
      component: WebhookListScreen,
      parentScreen: 'Integrations',
      permission,
    },
    {
      name: 'Webhook',
      component: WebhookScreen,
      permission,
      fallbackScreen: 'Webhooks',
    },
    {
      name: 'WebhookForm',
      component: WebhookFormScreen,
      parentScreen: 'Webhooks',
      permission,
    },
    {
      name: 'WebhookDelivery',
      component: DeliveryScreen,
      permission,
      fallbackScreen: 'Webhooks',
      requiredParams: ['webhookId', 'id'],
    },
  ],
  manageEntries: [
    {
      section: 'data',
      label: 'integrations:title',
      description: 'integrations:description',
      icon: 'connection',
      screen: 'Integrations',
      permission,
    },
  ],
};
