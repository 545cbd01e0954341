import {listApiKeyColumns, listWebhookColumns} from './integrationColumns.jsx';

export const API_KEY_PANEL = {
  textKey: 'integrations:keys',
  icon: 'key-outline',
  url: '/api-keys',
  listColumns: () => listApiKeyColumns({isBrief: true}),
  getRoute: () => ['ApiKeys'],
  listRoute: ['ApiKeys'],
};

export const WEBHOOK_PANEL = {
  textKey: 'integrations:webhooks',
  icon: 'webhook',
  url: '/webhooks',
  listColumns: () => listWebhookColumns({isBrief: true}),
  getRoute: ({id}) => ['Webhook', {id}],
  listRoute: ['Webhooks'],
};
