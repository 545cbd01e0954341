import {containsValues} from '@aisleworks/domain/common/containsValues.js';
import {
  expectedUnitSchema,
  getUnitAfterAction,
} from '@aisleworks/domain/features/rentals/units.js';
import {kebabCase, pick} from 'es-toolkit';
import {sendWrite} from '../../../redux/api.js';
import {sendRequest} from '../../../redux/requests.js';
import {getUnitUrl} from './unitUrl.js';

const pickExpected = unit => pick(unit, Object.keys(expectedUnitSchema.shape));

/**
 * Applies a UNIT_ACTIONS entry to `unit` as the user saw it, or as one of the user's own
 * `unconfirmedValues` has left it. Any other change of the unit is refused with a 409.
 */
export function sendUnitAction(unit, actionName, values, unconfirmedValues) {
  const url = getUnitUrl(unit);
  const getResult = input =>
    pickExpected(getUnitAfterAction(unit, actionName, input));
  return async dispatch => {
    let expected = pickExpected(unit);
    if (unconfirmedValues.length > 0) {
      const storedUnit = await dispatch(sendRequest({url}));
      const isStored = result => containsValues(storedUnit, result);
      if (isStored(getResult(values))) {
        return storedUnit;
      }
      expected = unconfirmedValues.map(getResult).find(isStored) ?? expected;
    }
    return dispatch(
      sendWrite({
        url: getUnitUrl(unit, `/${kebabCase(actionName)}`),
        data: {...values, expected},
      }),
    );
  };
}

/** Enrols `stocks` with `coverage`. Units that one of `unconfirmedValues` has enrolled get that coverage. */
export function sendEnrolment(stocks, coverage, unconfirmedValues) {
  const units = stocks.map(({itemId, lotOrSerial}) => ({
    itemId,
    serial: lotOrSerial,
    ...coverage,
  }));
  return async dispatch => {
    try {
      await dispatch(sendWrite({url: '/rental-units/batch', data: {units}}));
    } catch (error) {
      if (error.code !== 'ALREADY_IN_FLEET' || unconfirmedValues.length === 0) {
        throw error;
      }
      for (const {itemId, serial} of units) {
        const unit = {
          itemId,
          serial,
          state: 'available',
          ...unconfirmedValues[0],
        };
        await dispatch(
          sendUnitAction(unit, 'renew', coverage, unconfirmedValues),
        );
      }
    }
  };
}
