import {createLinesField, makeOptional, noteField} from '../fields.js';
import {
  createReferenceShape,
  createTransactionSchema,
} from '../stock/schemas.js';

export function createReturnSchema(refType, lineSchema) {
  return createTransactionSchema('return', {
    ...createReferenceShape(refType),
    reason: makeOptional(noteField),
    lines: createLinesField(lineSchema),
  });
}
