import {
  createValidationError,
  defineErrors,
} from '@aisleworks/domain/common/errors.js';
import {hasPermission} from '@aisleworks/domain/common/roles.js';
import {getUserName} from '@aisleworks/domain/common/users.js';
import {
  assertPerson,
  losesApiKeys,
} from '@aisleworks/domain/features/integrations/apiKeys.js';
import {canHoldBadge} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {lockCounter} from '../../../database/counters.js';
import {assertUnique, loadReference} from '../../../records/references.js';
import {
  createRecord,
  deleteRecord,
  updateRecord,
} from '../../../records/saveRecords.js';
import {
  hasBadgeTokens,
  revokeBadge,
  revokeUserTokens,
} from '../../auth/tokens.js';
import {revokeOwnedApiKeys} from '../../integrations/apiKeys/service.js';
import {warehouseRepository} from '../../warehouses/repository.js';
import {createWarehouse} from '../../warehouses/service.js';
import {companyRepository, getCompany} from '../repository.js';
import {userRepository} from './repository.js';

const MANAGERS_LOCK = 'managers';

const createUserError = defineErrors({
  LAST_MANAGER: [
    409,
    'This is the last manager. Make someone else a manager first.',
  ],
  USER_HAS_HISTORY: [
    409,
    '{{name}} has recorded work and cannot be deleted. Deactivate the account instead.',
  ],
});

async function assertAnotherManager(trx, account) {
  await lockCounter(trx, MANAGERS_LOCK);
  const otherManager = await trx('users')
    .where({kind: 'person', role: 'manager', active: true})
    .whereNot({id: account.id})
    .first('id');
  if (!otherManager) {
    throw createUserError('LAST_MANAGER');
  }
}

/** An API key can neither change a manager nor make one. `user` is null for an admin command. */
function assertMayChange(user, ...accounts) {
  if (user && accounts.some(account => hasPermission(account, 'manage'))) {
    assertPerson(user);
  }
}

/** A user without an address signs in by badge, which gives no manager rights. */
function assertIdentified({email, name, role}) {
  if (!email && (role === 'manager' || !name)) {
    const message =
      role === 'manager'
        ? 'A manager needs an e-mail address.'
        : 'Enter an e-mail address or a name.';
    throw createValidationError([{path: ['email'], message}]);
  }
}

async function completeAccount(trx, account) {
  assertIdentified(account);
  await assertUnique(trx, userRepository, account, {
    field: 'email',
    label: 'The address',
  });
  const warehouse = await loadReference(
    trx,
    warehouseRepository,
    account.warehouseId,
    'warehouseId',
  );
  return {...account, warehouseName: warehouse.name};
}

export async function createUser(trx, user, input) {
  assertMayChange(user, input);
  const account = {
    kind: 'person',
    active: true,
    warehouseId: user?.warehouseId,
    ...input,
  };
  return createRecord(
    trx,
    user,
    userRepository,
    await completeAccount(trx, account),
  );
}

export async function updateUser(trx, user, account, changes) {
  const changedAccount = await completeAccount(trx, {...account, ...changes});
  assertMayChange(user, account, changedAccount);
  if (changedAccount.role !== 'manager' || !changedAccount.active) {
    await assertAnotherManager(trx, account);
  }
  if (!changedAccount.active || changedAccount.email !== account.email) {
    await revokeUserTokens(trx, account.id);
  }
  if (!canHoldBadge(changedAccount)) {
    await revokeBadge(trx, account.id);
  }
  if (losesApiKeys(account, changedAccount)) {
    await revokeOwnedApiKeys(trx, user, account.id);
  }
  return updateRecord(trx, user, userRepository, account, changedAccount);
}

export async function deleteUser(trx, user, account) {
  assertMayChange(user, account);
  await assertAnotherManager(trx, account);
  await revokeOwnedApiKeys(trx, user, account.id);
  const inUseError = createUserError('USER_HAS_HISTORY', {
    name: getUserName(account),
  });
  if (await hasBadgeTokens(trx, account.id)) {
    throw inUseError;
  }
  await deleteRecord(trx, user, userRepository, account, {inUseError});
}

/** Creates a manager, and the named warehouse and the company when they do not exist. */
export async function createManager(
  trx,
  {email, name, warehouseName, timeZone},
) {
  await lockCounter(trx, MANAGERS_LOCK);
  if (!(await getCompany(trx))) {
    await createRecord(trx, null, companyRepository, {
      name: warehouseName,
      currency: 'USD',
    });
  }
  const [existingWarehouse] = await warehouseRepository.findByColumn(
    trx,
    'name',
    [warehouseName],
  );
  const warehouse =
    existingWarehouse ??
    (await createWarehouse(trx, null, {name: warehouseName, timeZone}));
  return createUser(trx, null, {
    email,
    name,
    role: 'manager',
    warehouseId: warehouse.id,
  });
}
