import i18n from '../locales/i18n.js';

/** Returns one RecordListScreen filter for each of `statuses`. */
export function listStatusFilters(statuses) {
  return statuses.map(status => ({
    value: status,
    label: i18n.t(`status.${status}`),
    params: {status},
  }));
}
