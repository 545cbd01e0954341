import {z} from 'zod';
import {dateField, makeOptional, nameField} from '../../common/fields.js';
import {
  buildQuickBooksBillRows,
  buildQuickBooksInvoiceRows,
  buildXeroRows,
} from './accountingRows.js';

const XERO_ADDRESS_COLUMNS =
  '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry';
const XERO_CODING_COLUMNS =
  '*AccountCode,*TaxType,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency';

export const EXPORT_DATE_FORMATS = ['YYYY-MM-DD', 'DD/MM/YYYY', 'MM/DD/YYYY'];
export const ACCOUNTING_DEFAULTS = {dateFormat: 'YYYY-MM-DD', paymentDays: 30};

export const dateRangeSchema = z
  .object({from: dateField, to: dateField})
  .refine(({from, to}) => from <= to, {
    path: ['to'],
    message: 'Enter a date on or after the first day.',
  });

export const COMMON_SETTINGS_SHAPE = {
  dateFormat: z
    .enum(EXPORT_DATE_FORMATS)
    .default(ACCOUNTING_DEFAULTS.dateFormat),
  paymentDays: z.coerce
    .number()
    .int()
    .min(0)
    .max(365)
    .default(ACCOUNTING_DEFAULTS.paymentDays),
};

const XERO = {
  maxDocumentCount: 500,
  maxRowCount: Infinity,
  buildRows: buildXeroRows,
  settingsShape: {accountCode: nameField, taxType: nameField},
};
const QUICKBOOKS = {maxDocumentCount: 100, maxRowCount: 1000};

function defineFormat({header, ...format}) {
  return {
    ...format,
    columns: header.split(','),
    optionsSchema: dateRangeSchema.safeExtend({
      ...COMMON_SETTINGS_SHAPE,
      ...format.settingsShape,
    }),
  };
}

/** `settingsShape` holds what depends on the organisation. In a recorded file with tax, `taxColumns` follow their key. */
export const ACCOUNTING_FORMATS = {
  'xero-invoices': defineFormat({
    ...XERO,
    family: 'invoices',
    taxColumns: {'*TaxType': ['TaxAmount']},
    header: `${XERO_ADDRESS_COLUMNS},*InvoiceNumber,Reference,*InvoiceDate,*DueDate,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,${XERO_CODING_COLUMNS},BrandingTheme`,
  }),
  'xero-bills': defineFormat({
    ...XERO,
    family: 'bills',
    header: `${XERO_ADDRESS_COLUMNS},*InvoiceNumber,*InvoiceDate,*DueDate,InventoryItemCode,Description,*Quantity,*UnitAmount,${XERO_CODING_COLUMNS}`,
  }),
  'quickbooks-invoices': defineFormat({
    ...QUICKBOOKS,
    family: 'invoices',
    taxColumns: {'*ItemAmount': ['*ItemTaxCode', 'ItemTaxAmount']},
    creditLabel: 'CreditNote',
    header:
      '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,Service Date',
    buildRows: buildQuickBooksInvoiceRows,
    settingsShape: {productName: makeOptional(nameField)},
  }),
  'quickbooks-bills': defineFormat({
    ...QUICKBOOKS,
    family: 'bills',
    creditLabel: 'SupplierCredit',
    header:
      '*BillNo,*Supplier,*BillDate,*DueDate,Terms,Location,Memo,*Account,LineDescription,*LineAmount,Currency',
    buildRows: buildQuickBooksBillRows,
    settingsShape: {accountName: nameField},
  }),
};

/** Splits `documents`, each with a `lineCount`, into files within the format's limits. */
export function splitIntoFiles(documents, {maxDocumentCount, maxRowCount}) {
  const files = [];
  let rowCount = 0;
  for (const document of documents) {
    rowCount += document.lineCount;
    if (files.at(-1)?.length < maxDocumentCount && rowCount <= maxRowCount) {
      files.at(-1).push(document);
    } else {
      files.push([document]);
      rowCount = document.lineCount;
    }
  }
  return files;
}
