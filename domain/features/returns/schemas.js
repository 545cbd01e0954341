import {
  createLinesField,
  makeOptional,
  noteField,
} from '../../common/fields.js';
import {
  createReferenceShape,
  createTransactionSchema,
} from '../../ledger/schemas.js';

export function createReturnSchema(refType, lineSchema) {
  return createTransactionSchema('return', {
    ...createReferenceShape(refType),
    reason: makeOptional(noteField),
    lines: createLinesField(lineSchema),
  });
}
