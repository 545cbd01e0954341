import i18n from '../../locales/i18n.js';

function listStatusOptions(statuses) {
  return statuses.map(value => ({value, label: i18n.t(`status.${value}`)}));
}

/** Returns one RecordListScreen preset for each of `statuses`. */
export function listStatusPresets(statuses) {
  return listStatusOptions(statuses).map(option => ({
    ...option,
    params: {status: option.value},
    isSecondary: true,
  }));
}

/** Returns the RecordListScreen filter that chooses among `statuses`. */
export function createStatusFilter(statuses) {
  return {
    name: 'status',
    label: i18n.t('fields.status'),
    options: listStatusOptions(statuses),
  };
}
