import {DomainError} from '@aisleworks/domain/common/errors.js';

// An error that a worker thread throws arrives with only its message and stack.

/** Returns the task result that makes `createWorkerRunner` throw `error` with its other fields too. */
export function buildFailure(error) {
  const {name, message, stack, code, status, details, fatal, errno} = error;
  return {failure: {name, message, stack, code, status, details, fatal, errno}};
}

export function restoreError(failure) {
  return failure.name === 'DomainError'
    ? new DomainError(failure)
    : Object.assign(new Error(), failure);
}
