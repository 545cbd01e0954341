import i18n from '../../locales/i18n.js';

function listStatusOptions(statuses) {
  return statuses.map(value => ({value, label: i18n.t(`status.${value}`)}));
}

/** Returns one RecordListScreen preset for each of `statuses`. A table always shows `primaryStatuses`. */
export function listStatusPresets(statuses, primaryStatuses = []) {
  return listStatusOptions(statuses).map(option => ({
    ...option,
    params: {status: option.value},
    isSecondary: !primaryStatuses.includes(option.value),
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

/** Returns the presets of purchase or work orders, whose status filter `open` means all unfinished ones. */
export function listSupplyOrderPresets(statuses, today) {
  return [
    {value: 'all', label: i18n.t('all')},
    {
      value: 'late',
      label: i18n.t('lists:lateOrders'),
      params: {status: 'open', dueBefore: today},
    },
    ...listStatusPresets(statuses, ['draft', 'open']),
  ];
}
