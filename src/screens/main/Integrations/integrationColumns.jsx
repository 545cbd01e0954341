import Badge from '../../../components/base/Badge.jsx';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import {
  createCreatedAtColumn,
  getValueLabels,
} from '../../../components/lists/columns.jsx';
import i18n from '../../../locales/i18n.js';
import {describeRoles} from '../../../utils/describeRoles.js';
import {formatFullTimestamp, joinDetails} from '../../../utils/format.js';
import ApiKeyActions from './ApiKeyActions.jsx';

const NAME_COLUMN = {name: 'name', isBold: true};

function createActiveColumn(activeLabel, inactiveLabel, inactiveIcon) {
  return {
    name: 'active',
    label: i18n.t('fields.status'),
    width: 105,
    minWidth: 105,
    valueLabels: {true: activeLabel, false: inactiveLabel},
    render: ({active}) =>
      active ? (
        <Badge tone="success" icon="check" label={activeLabel} />
      ) : (
        <Badge icon={inactiveIcon} label={inactiveLabel} />
      ),
  };
}

const createApiKeyStatusColumn = () =>
  createActiveColumn(
    i18n.t('record.active'),
    i18n.t('integrations:keys.revoked'),
    'cancel',
  );
const createWebhookStatusColumn = () =>
  createActiveColumn(
    i18n.t('integrations:webhooks.on'),
    i18n.t('integrations:webhooks.off'),
    'pause',
  );

export const renderApiKeyStatus = apiKey =>
  createApiKeyStatusColumn().render(apiKey);
export const renderWebhookStatus = webhook =>
  createWebhookStatusColumn().render(webhook);

export function describeEventTypes({eventTypes}) {
  return joinDetails(
    ...eventTypes.map(type => i18n.t(`integrations:events.${type}`)),
  );
}

/** With `isBrief`, returns only the columns of a panel. */
export function listApiKeyColumns({isBrief} = {}) {
  return [
    NAME_COLUMN,
    ...(isBrief
      ? []
      : [
          {
            name: 'role',
            valueLabels: getValueLabels('roles'),
            render: describeRoles,
          },
          {name: 'warehouseName', width: 140, isSecondary: true},
          {name: 'ownerName', isSecondary: true},
          createCreatedAtColumn({isSortable: false}),
        ]),
    createApiKeyStatusColumn(),
    {
      name: 'lastUsedAt',
      label: i18n.t('integrations:keys.lastUsed'),
      type: 'timestamp',
      render: ({lastUsedAt}) =>
        lastUsedAt
          ? formatFullTimestamp(lastUsedAt)
          : i18n.t('integrations:keys.neverUsed'),
    },
    !isBrief && {
      name: 'actions',
      label: i18n.t('integrations:keys.actions'),
      width: 200,
      minWidth: 210,
      isNumeric: true,
      render: apiKey =>
        apiKey.active && (
          <ButtonRow>
            <ApiKeyActions variant="text" apiKey={apiKey} />
          </ButtonRow>
        ),
    },
  ];
}

export function listWebhookColumns({isBrief} = {}) {
  return [
    NAME_COLUMN,
    !isBrief && {name: 'url', width: 240},
    !isBrief && {name: 'eventTypes', width: 280, render: describeEventTypes},
    createWebhookStatusColumn(),
    {name: 'pendingCount', label: i18n.t('status.pending'), type: 'number'},
    {name: 'failedCount', label: i18n.t('status.failed'), type: 'number'},
  ];
}
