import {containsValues} from '@aisleworks/domain/common/containsValues.js';
import {createError} from '@aisleworks/domain/common/errors.js';
import {isEqual, pick} from 'es-toolkit';
import {sendWrite} from '../../../redux/api.js';

export const CLAIMS_URL = '/warranty-claims';

/** Creates the claim `values.id`. Throws when an earlier attempt has stored other values. */
export function sendNewClaim(values) {
  return async dispatch => {
    const claim = await dispatch(sendWrite({url: CLAIMS_URL, data: values}));
    if (!containsValues(claim, values)) {
      throw createError('ALREADY_DONE');
    }
    return claim;
  };
}

/**
 * Applies `action` to `claim` as the user saw it. After `unconfirmedValues`, a claim that has `expectedValues`
 * shows that an earlier attempt was stored, which is a success only when it had the same `values`.
 */
export function sendClaimAction(
  claim,
  action,
  {values, data = values, expectedValues, unconfirmedValues},
) {
  return async dispatch => {
    const isRetry = unconfirmedValues.length > 0;
    const isRepeat =
      isRetry && unconfirmedValues.every(other => isEqual(other, values));
    try {
      await dispatch(
        sendWrite({
          url: `${CLAIMS_URL}/${claim.id}/${action}`,
          params: pick(claim, ['version']),
          data,
          expectedValues: isRepeat && expectedValues,
        }),
      );
    } catch (error) {
      throw isRetry && !isRepeat && error.code === 'STALE_VERSION'
        ? createError('ALREADY_DONE')
        : error;
    }
  };
}
