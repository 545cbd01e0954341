import {isNotNil, uniq} from 'es-toolkit';
import {z} from 'zod';
import {decimalField} from '../../common/fields.js';

const MAX_AISLE = 999;
const MAX_LENGTH_METRES = 10_000;
const MAX_CROSS_AISLE_COUNT = 20;

export const aisleField = z.int().min(1).max(MAX_AISLE);

/** Metres from the front cross aisle. */
export const positionField = decimalField.max(MAX_LENGTH_METRES);

/** In metres. Cross aisles also lie at 0 and `aisleLength`; the depot is at position 0 of `depotAisle`. */
export const layoutSchema = z
  .object({
    aisleSpacing: positionField.positive(),
    aisleLength: positionField.positive(),
    depotAisle: aisleField,
    crossAislePositions: z
      .array(positionField)
      .max(
        MAX_CROSS_AISLE_COUNT,
        `Use at most ${MAX_CROSS_AISLE_COUNT} cross aisles.`,
      )
      .optional(),
  })
  .superRefine(({aisleLength, crossAislePositions = []}, context) => {
    crossAislePositions.forEach((position, index) => {
      if (position > aisleLength) {
        context.addIssue({
          code: 'custom',
          path: ['crossAislePositions', index],
          message: `The aisles end at ${aisleLength} m.`,
        });
      }
    });
  });

/** Returns the positions of the cross aisles between the front and the back one, ascending. */
export function listMiddleCrossAisles({aisleLength, crossAislePositions = []}) {
  return uniq(crossAislePositions)
    .filter(position => position > 0 && position < aisleLength)
    .sort((left, right) => left - right);
}

export function hasPosition({aisle, position}) {
  return isNotNil(aisle) && isNotNil(position);
}

export function getDepot({depotAisle}) {
  return {aisle: depotAisle, position: 0};
}
