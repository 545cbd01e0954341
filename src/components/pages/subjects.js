import i18n from '../../locales/i18n.js';

// Each function returns the RecordLinkRow props of the record that a document refers to.

const createLinkBuilder = (screen, idField, nameField) => record => ({
  screen,
  id: record[idField],
  label: i18n.t(`fields.${nameField}`),
  value: record[nameField],
});

export const buildCustomerLink = createLinkBuilder(
  'Customer',
  'customerId',
  'customerName',
);
export const buildSupplierLink = createLinkBuilder(
  'Supplier',
  'supplierId',
  'supplierName',
);
export const buildItemLink = ({id, name}) => ({
  screen: 'Item',
  id,
  label: i18n.t('fields.itemName'),
  value: name,
});
