import {defineRecord} from '../../common/defineRecord.js';
import {
  createTextField,
  decimalField,
  idField,
  makeOptional,
  nameField,
} from '../../common/fields.js';
import {defineText} from '../../common/importColumns.js';

export const taxCodeRecord = defineRecord({
  collection: 'taxCodes',
  label: 'tax code',
  fields: {
    name: {schema: createTextField(64)},
    ratePct: {schema: decimalField.max(100)},
    accountingName: {schema: makeOptional(nameField)},
  },
});

export const taxCodeInputSchema = taxCodeRecord.inputSchema;

/** Returns the fields with which an item or a customer names its tax code. */
export function createTaxCodeFields({replica}) {
  return {
    taxCodeId: {schema: makeOptional(idField), replica},
    taxCodeName: {
      lookup: ['taxCodeId', 'taxCodes', 'name'],
      replica: false,
      importColumn: {...defineText(), name: 'taxCode'},
    },
  };
}
