import {mapValues} from 'es-toolkit';
import i18n from '../../locales/i18n.js';
import {formatFieldValue, getLabelField} from '../../utils/fieldValues.js';
import {joinDetails} from '../../utils/format.js';

const getFieldLabel = field => i18n.t(`fields.${field}`);

function describeEntry(entry, currency) {
  return entry
    ? joinDetails(
        ...Object.entries(entry)
          .filter(([field, value]) => value !== null && !/^id$|Id$/.test(field))
          .map(
            ([field, value]) =>
              `${getFieldLabel(field)} ${formatFieldValue(field, value, currency)}`,
          ),
      )
    : i18n.t('merge.removed');
}

/** Names the entry `key` by its number and SKU in the form, or else in the stored record. */
function describeLine({local, remote}, field, key) {
  for (const lines of [local[field], remote[field]]) {
    const index = lines.findIndex(line => line.id === key);
    if (index >= 0) {
      return i18n.t('merge.line', {number: index + 1, sku: lines[index].sku});
    }
  }
  return key;
}

/** Returns the texts `{label, local, remote}` of a `mergeEdits` conflict between `records`, `{local, remote}`. */
export function describeConflict(conflict, records, currency) {
  const [field, key, entryField] = conflict.path;
  const describeSides = (label, describeValue) => ({
    label,
    ...mapValues(records, (record, side) =>
      describeValue(conflict[side], record),
    ),
  });

  if (!Array.isArray(records.local[field])) {
    const labelField = getLabelField(field);
    return describeSides(
      joinDetails(
        getFieldLabel(labelField),
        key && i18n.t([`address.${key}`, `fields.${key}`]),
      ),
      (value, record) =>
        formatFieldValue(
          key ?? labelField,
          key ? value : record[labelField],
          currency,
        ),
    );
  }
  if (!key) {
    return describeSides(getFieldLabel(field), entries =>
      entries.map(entry => describeEntry(entry, currency)).join('\n'),
    );
  }
  return describeSides(
    joinDetails(
      describeLine(records, field, key),
      entryField && getFieldLabel(entryField),
    ),
    value =>
      entryField
        ? formatFieldValue(entryField, value, currency)
        : describeEntry(value, currency),
  );
}
