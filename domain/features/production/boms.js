import {union} from 'es-toolkit';
import {multiplyDecimals, QUANTITY_SCALE} from '../../common/decimal.js';
import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {
  createLinesField,
  idField,
  makeOptional,
  noteField,
  quantityField,
} from '../../common/fields.js';
import {createItemLookups} from '../../common/sharedFields.js';
import {createProductionError} from './errors.js';

export const BOM_STATUSES = ['draft', 'released', 'obsolete'];

const MIN_QUANTITY = 1 / 10 ** QUANTITY_SCALE;

const lineFields = defineFields({
  id: {schema: idField.optional()},
  componentItemId: {schema: idField},
  qtyPer: {schema: quantityField},
  ...createItemLookups('componentItemId'),
});

function checkDistinctComponents(lines, context) {
  const itemIds = new Set();
  lines.forEach(({componentItemId}, index) => {
    if (itemIds.has(componentItemId)) {
      context.addIssue({
        code: 'custom',
        path: [index, 'componentItemId'],
        message: 'This component is already listed.',
      });
    }
    itemIds.add(componentItemId);
  });
}

export const bomRecord = defineRecord({
  collection: 'bomRevisions',
  label: 'BOM revision',
  fields: {
    itemId: {schema: idField},
    ...createItemLookups(),
    revision: {},
    status: {},
    releasedAt: {type: 'timestamp'},
    note: {schema: makeOptional(noteField)},
    lines: {
      schema: createLinesField(lineFields.inputSchema).superRefine(
        checkDistinctComponents,
      ),
      child: lineFields,
    },
  },
});

export const bomLineSchema = lineFields.inputSchema;
export const bomInputSchema = bomRecord.inputSchema;

export function assertDraftBom({status, revision, sku}) {
  if (status !== 'draft') {
    throw createProductionError('BOM_NOT_DRAFT', {status, revision, sku});
  }
}

/** Returns the component quantity for a positive `parentQty`. It never rounds to zero. */
export function getRequiredQty(qtyPer, parentQty) {
  return Number.isInteger(qtyPer) && Number.isInteger(parentQty)
    ? qtyPer * parentQty
    : Math.max(MIN_QUANTITY, multiplyDecimals(qtyPer, parentQty));
}

/** Returns the lines that differ, each with `change` (added, removed or changed), `oldQty` and `newQty`. */
export function compareBomLines(oldLines, newLines) {
  const [oldLinesById, newLinesById] = [oldLines, newLines].map(
    lines => new Map(lines.map(line => [line.componentItemId, line])),
  );
  return union([...newLinesById.keys()], [...oldLinesById.keys()])
    .map(id => {
      const [oldLine, newLine] = [oldLinesById.get(id), newLinesById.get(id)];
      return {
        ...(newLine ?? oldLine),
        change: (!oldLine && 'added') || (newLine ? 'changed' : 'removed'),
        oldQty: oldLine?.qtyPer ?? 0,
        newQty: newLine?.qtyPer ?? 0,
      };
    })
    .filter(line => line.oldQty !== line.newQty);
}
