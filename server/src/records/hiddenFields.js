import {getRoleKey} from '@aisleworks/domain/common/roles.js';
import {getHiddenFields} from '@aisleworks/domain/records.js';
import {isPlainObject, memoize} from 'es-toolkit';

const getHiddenFieldSet = memoize(user => new Set(getHiddenFields(user)), {
  getCacheKey: getRoleKey,
});

function omitFieldsDeep(value, hiddenFields) {
  if (Array.isArray(value)) {
    return value.map(element => omitFieldsDeep(element, hiddenFields));
  }
  if (!isPlainObject(value)) {
    return value;
  }
  const visibleFields = {};
  for (const field in value) {
    if (!hiddenFields.has(field)) {
      visibleFields[field] = omitFieldsDeep(value[field], hiddenFields);
    }
  }
  return visibleFields;
}

/** Returns `value` without the costs and prices that `user` may not see. */
export function omitHiddenFields(user, value) {
  if (user.seesAllFields) {
    return value;
  }
  const hiddenFields = getHiddenFieldSet(user);
  return hiddenFields.size > 0 ? omitFieldsDeep(value, hiddenFields) : value;
}
