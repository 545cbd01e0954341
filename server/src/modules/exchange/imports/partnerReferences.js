import {emailField, nameField} from '@aisleworks/domain/common/fields.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {v7 as createUuid} from 'uuid';
import {z} from 'zod';
import {listValues} from './batches.js';
import {getNameKey, loadNameIndex, loadValueIndex} from './recordIndexes.js';

const newCustomerSchema = z.object({
  customer: nameField,
  customerEmail: emailField.optional(),
});

function planCustomer(report, row, newCustomersByKey) {
  const key = getNameKey(row.customerEmail ?? row.customer);
  const input = report.parseInput(row, newCustomerSchema, row);
  if (input && !newCustomersByKey.has(key)) {
    newCustomersByKey.set(key, {
      id: createUuid(),
      name: input.customer,
      email: input.customerEmail,
    });
  }
  return newCustomersByKey.get(key);
}

/**
 * Returns `resolvePartner(row, before)` for the `supplier` or `customer` column, which holds a name
 * or an external ID. The stored record `before` keeps its partner while the name still matches. With
 * `newCustomersByKey`, an unknown customer is added to that Map instead of being an error.
 */
export async function loadPartnerResolver(
  context,
  repository,
  rows,
  newCustomersByKey,
) {
  const {db, report} = context;
  const column = repository.label;
  const idColumn = `${column}ExternalId`;
  const names = listValues(rows, column);
  const findByName = await loadNameIndex(context, repository, names);
  const findByExternalId = await loadValueIndex(db, repository, 'externalId', [
    ...names,
    ...listValues(rows, idColumn),
  ]);
  const findByEmail = await loadValueIndex(
    db,
    repository,
    'email',
    listValues(rows, 'customerEmail'),
  );

  function findCandidates(row) {
    if (row[idColumn]) {
      return findByExternalId(row[idColumn]);
    }
    const nameMatches = findByName(row[column]);
    const emailMatches = findByEmail(row.customerEmail?.toLowerCase());
    const searches = [
      nameMatches.filter(({id}) => emailMatches.some(match => match.id === id)),
      // Two shoppers can share a name, so there a different e-mail address means another customer.
      nameMatches.filter(
        ({email}) => !(newCustomersByKey && email && row.customerEmail),
      ),
      emailMatches,
      findByExternalId(row[column]),
    ];
    return searches.find(matches => matches.length > 0) ?? [];
  }

  return (row, before) => {
    const name = row[column];
    if (!name) {
      return name;
    }
    const candidates = findCandidates(row);
    const storedName = before?.[`${column}Name`];
    const isIdentified = row[idColumn] && candidates.length === 1;
    if (
      !isIdentified &&
      storedName &&
      getNameKey(storedName) === getNameKey(name)
    ) {
      return {id: before[`${column}Id`], name: storedName};
    }
    if (candidates.length > 1) {
      report.addError(row, column, MESSAGES.ambiguousName(column, name));
    } else if (candidates.length === 0 && newCustomersByKey) {
      return planCustomer(report, row, newCustomersByKey);
    } else if (candidates.length === 0) {
      const unknownColumn = row[idColumn] ? idColumn : column;
      report.addError(
        row,
        unknownColumn,
        MESSAGES.unknown(column, row[unknownColumn]),
      );
    }
    return candidates[0];
  };
}
