import {addFields} from '@aisleworks/domain/common/addFields.js';
import {createLinesField} from '@aisleworks/domain/common/fields.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {addPackCount} from '@aisleworks/domain/common/packs.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {
  assertOrderQuantity,
  getQtyField,
} from '@aisleworks/domain/features/items/orderQuantity.js';
import {chunk, omit} from 'es-toolkit';
import {z} from 'zod';
import {saveRecords} from '../../../records/saveRecords.js';
import {buildItemLine} from '../../items/lines.js';
import {customerRepository} from '../../partners/repository.js';
import {ROWS_PER_BATCH} from './batches.js';
import {hasChanges, pickChanges} from './changes.js';
import {getNameKey} from './recordIndexes.js';
import {checkRowUnit} from './references.js';

// A document is an order, an opportunity or a bill of materials: one row for each of its lines.

const lineCountSchema = createLinesField(z.unknown(), 0);

/**
 * Returns the first row of `group`, completed with the document's values from its other rows. A
 * value that is not in `lineColumns` may be on one row or repeated, but cannot differ.
 */
export function mergeDocumentRow(report, group, lineColumns) {
  const mergedRow = {...group[0]};
  for (const row of group.slice(1)) {
    for (const [column, value] of Object.entries(row)) {
      if (column === 'rowNumber' || lineColumns.includes(column)) {
        continue;
      }
      mergedRow[column] ??= value;
      if (
        value !== null &&
        value !== mergedRow[column] &&
        getNameKey(String(value)) !== getNameKey(String(mergedRow[column]))
      ) {
        report.addError(
          row,
          column,
          MESSAGES.inconsistent(mergedRow.rowNumber),
        );
      }
    }
  }
  return mergedRow;
}

/** Returns the rows of `group` except those of an outside product's export whose SKU is unknown. */
export function removeSkippedRows(report, group, resolveItem) {
  return group.filter(row => resolveItem(row, 'sku') || !report.isSkipped(row));
}

/**
 * Returns the rows of `group` except those of an outside product's export that would add a line
 * of a deleted item. Its `storedLines` keep their rows, since the file's lines replace them.
 */
export function skipDeletedItems(report, group, resolveItem, storedLines = []) {
  if (!report.skipsConflicts) {
    return group;
  }
  const unmatchedByItemId = indexRecords(storedLines, line => line.itemId);
  return group.filter(row => {
    const item = resolveItem(row, 'sku');
    const isSkipped = item?.deleted && !unmatchedByItemId.get(item.id)?.pop();
    if (isSkipped) {
      report.skipRow(row, MESSAGES.deleted(item.sku));
    }
    return !isSkipped;
  });
}

/**
 * Returns the lines of the rows in `group`, or `storedLines` itself when they say the same. A row
 * updates the stored line of its item, so that a line keeps its id and the values that the row lacks.
 * `resolveLine(input, item, storedLine)` returns the values that follow from those of the row.
 */
export function buildLines(
  report,
  group,
  {
    storedLines = [],
    resolveItem,
    lineSchema,
    getDefaults,
    resolveLine,
    assertLines,
  },
) {
  report.parseInput(group[0], lineCountSchema, group);
  const unmatchedByItemId = indexRecords(storedLines, line => line.itemId);
  let isChanged = group.length !== storedLines.length;
  const lines = group.map(row => {
    const item = resolveItem(row, 'sku');
    const input = report.parseInput(row, lineSchema, row);
    if (!item || !input) {
      return null;
    }
    checkRowUnit(report, row, item);

    const defaults = getDefaults(row, item);
    for (const field in defaults) {
      input[field] ??= undefined;
    }
    const candidates = unmatchedByItemId.get(item.id) ?? [];
    const matchIndex = candidates.findIndex(
      line => !hasChanges(addPackCount(line), input),
    );
    const [storedLine] = candidates.splice(Math.max(matchIndex, 0), 1);
    isChanged ||= matchIndex < 0;
    const values = report.captureError(row, undefined, () => {
      const line = addFields(
        omit(input, ['packCount']),
        resolveLine?.(input, item, storedLine),
      );
      const qtyField = getQtyField(line);
      assertOrderQuantity(item, line[qtyField], qtyField);
      return line;
    });
    if (!values) {
      return null;
    }
    if (storedLine) {
      return {...storedLine, ...pickChanges(storedLine, values)};
    }
    if (item.deleted) {
      report.addError(row, 'sku', MESSAGES.deleted(item.sku));
    }
    return buildItemLine({...values, ...defaults}, item);
  });
  group.forEach((row, index) => report.reviseSample(row, lines[index]));
  if (assertLines && lines.every(Boolean)) {
    report.captureError(group[0], null, () => assertLines(lines));
  }
  return isChanged ? lines : storedLines;
}

/**
 * Returns the plan of `planDocuments(newCustomersByKey)`, which first writes the customers that an
 * outside product's export introduces.
 */
export async function planWithNewCustomers({trx, user, format}, planDocuments) {
  if (!format?.createsCustomers) {
    return planDocuments();
  }
  const newCustomersByKey = new Map();
  const plan = await planDocuments(newCustomersByKey);
  return {
    counts: {...plan.counts, createdCustomerCount: newCustomersByKey.size},
    async writeRecords(onProgress) {
      for (const customers of chunk(
        [...newCustomersByKey.values()],
        ROWS_PER_BATCH,
      )) {
        await saveRecords(
          trx,
          customerRepository,
          customers.map(after => ({before: null, after, user})),
        );
      }
      await plan.writeRecords(onProgress);
    },
  };
}
