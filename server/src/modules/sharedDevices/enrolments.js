import {createError} from '@aisleworks/domain/common/errors.js';
import {assertPerson} from '@aisleworks/domain/features/integrations/apiKeys.js';
import {createBadgeError} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {deviceEnrolmentRecord} from '@aisleworks/domain/features/sharedDevices/enrolments.js';
import {compact} from 'es-toolkit';
import {loadReference} from '../../records/references.js';
import Repository from '../../records/Repository.js';
import {saveRecords} from '../../records/saveRecords.js';
import {generateToken, hashSecret} from '../auth/tokens.js';
import {warehouseRepository} from '../warehouses/repository.js';

export const deviceEnrolmentRepository = new Repository(deviceEnrolmentRecord, {
  searchColumns: ['name'],
});

/**
 * Returns the enrolment with its `deviceToken`, which cannot be read again. Repeating the `id` of an
 * active enrolment, as after a lost response, replaces its token.
 */
export async function createDeviceEnrolment(trx, user, input) {
  assertPerson(user);
  const {id: warehouseId} = await loadReference(
    trx,
    warehouseRepository,
    input.warehouseId ?? user.warehouseId,
    'warehouseId',
  );
  const [before = null] = await deviceEnrolmentRepository.findByIds(
    trx,
    compact([input.id]),
    {lock: true},
  );
  if (before && !before.active) {
    throw createError('ALREADY_DONE');
  }
  const [enrolment] = await saveRecords(trx, deviceEnrolmentRepository, [
    {before, after: {...input, warehouseId, active: true}, user},
  ]);
  const deviceToken = generateToken();
  await trx('device_enrolments')
    .where({id: enrolment.id})
    .update({tokenHash: hashSecret(deviceToken)});
  return {...enrolment, deviceToken};
}

/** Returns the `{id, warehouseId}` of the active enrolment of `deviceToken`, or throws a 403. */
export async function authenticateDevice(db, deviceToken) {
  const enrolment = await db('device_enrolments')
    .where({tokenHash: hashSecret(deviceToken), active: true})
    .first('id', 'warehouseId');
  if (!enrolment) {
    throw createBadgeError('DEVICE_NOT_ENROLLED');
  }
  return enrolment;
}
