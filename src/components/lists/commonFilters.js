import {getUserName} from '@aisleworks/domain/common/users.js';
import i18n from '../../locales/i18n.js';

// Filters of RecordListScreen that several lists have.

/** Returns the filter `<name>From` to `<name>To` for each of `names`, which are keys of `lists:dates`. */
export function listDateRangeFilters(...names) {
  return names.map(name => ({
    name,
    label: i18n.t(`lists:dates.${name}`),
    isDateRange: true,
  }));
}

/** Returns the filter that chooses among the `valueLabels` of a column. */
export function createChoiceFilter({
  name,
  label = i18n.t(`fields.${name}`),
  valueLabels,
}) {
  return {
    name,
    label,
    options: Object.entries(valueLabels).map(([value, text]) => ({
      value,
      label: text,
    })),
  };
}

export function createItemFilter() {
  return {
    name: 'itemId',
    label: i18n.t('fields.itemName'),
    url: '/items',
    buildOption: ({name, sku}) => ({label: name, description: sku}),
  };
}

export function createCategoryFilter() {
  return {
    name: 'category',
    label: i18n.t('fields.category'),
    url: '/item-categories',
    isText: true,
    emptyMessage: i18n.t('items:noCategories'),
  };
}

export function createBinFilter() {
  return {
    name: 'binId',
    label: i18n.t('fields.binCode'),
    url: '/bins',
    buildOption: ({code}) => ({label: code}),
  };
}

export function createCustomerFilter() {
  return {
    name: 'customerId',
    label: i18n.t('fields.customerName'),
    url: '/customers',
    permission: 'viewCustomers',
  };
}

export function createSupplierFilter(name = 'supplierId') {
  return {
    name,
    label: i18n.t('fields.supplierName'),
    url: '/suppliers',
    permission: 'viewPurchasing',
  };
}

export function createUserFilter(name, label) {
  return {
    name,
    label,
    url: '/users',
    permission: 'viewSupervision',
    buildOption: user => ({label: getUserName(user)}),
  };
}
