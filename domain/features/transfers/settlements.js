import {createLinesField, noteField} from '../../common/fields.js';
import {defineTransferHandler} from './defineTransferHandler.js';
import {arrivalLineSchema} from './transferIn.js';
import {
  allocateArrival,
  allocateTransitStock,
  createTransitError,
  listTransitPalletLines,
  postArrival,
} from './transitStock.js';

// A manager's decisions on stock that did not arrive. The source answers for it, so they are posted there.

function assertInTransit({posting, order}, {missingLines}) {
  if (missingLines.length > 0) {
    throw createTransitError(posting, order, missingLines[0]);
  }
}

export const transferReturnHandler = defineTransferHandler({
  type: 'transferReturn',
  shape: {reason: noteField, lines: createLinesField(arrivalLineSchema)},
  warehouseField: 'warehouseId',
  permission: 'manage',
  defaultBinKind: 'receiving',
  listImpliedLines: listTransitPalletLines,
  moveLines(progress, {lines}) {
    const allocation = allocateArrival(progress, lines);
    assertInTransit(progress, allocation);
    postArrival(progress, allocation);
  },
});

export const transferWriteOffHandler = defineTransferHandler({
  type: 'transferWriteOff',
  shape: {
    reason: noteField,
    lines: createLinesField(arrivalLineSchema.omit({toBinId: true})),
  },
  warehouseField: 'warehouseId',
  permission: 'manage',
  category: 'adjustment',
  moveLines(progress, {lines}) {
    const allocation = allocateTransitStock(progress.order, lines);
    assertInTransit(progress, allocation);
    allocation.movements.forEach(movement => progress.moveStock(movement));
  },
});
