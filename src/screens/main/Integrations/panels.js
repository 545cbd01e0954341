const NAME_COLUMN = {name: 'name', isBold: true};

export const API_KEY_PANEL = {
  textKey: 'integrations:keys',
  icon: 'key-outline',
  url: '/api-keys',
  listColumns: ({t}) => [
    NAME_COLUMN,
    {
      name: 'active',
      label: t('fields.status'),
      width: 90,
      render: ({active}) =>
        t(active ? 'record.active' : 'integrations:keys.revoked'),
    },
    {
      name: 'lastUsedAt',
      label: t('integrations:keys.lastUsed'),
      type: 'timestamp',
    },
  ],
  getRoute: () => ['ApiKeys'],
  listRoute: ['ApiKeys'],
};

export const WEBHOOK_PANEL = {
  textKey: 'integrations:webhooks',
  icon: 'webhook',
  url: '/webhooks',
  listColumns: ({t}) => [
    NAME_COLUMN,
    {name: 'pendingCount', label: t('status.pending'), type: 'number'},
    {name: 'failedCount', label: t('status.failed'), type: 'number'},
  ],
  getRoute: ({id}) => ['Webhook', {id}],
  listRoute: ['Webhooks'],
};
