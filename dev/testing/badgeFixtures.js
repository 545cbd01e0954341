let holderCount = 0;

/** Creates an operator without an e-mail address, and returns `{user, credentials: {code, pin}}`. */
export async function createBadgeHolder(manager, overrides) {
  holderCount += 1;
  const user = await manager.post('/users', {
    name: `Picker ${holderCount}`,
    role: 'operator',
    ...overrides,
  });
  const pin = String(73_914_600 + holderCount);
  const {code} = await manager.post(`/users/${user.id}/badge`, {pin});
  return {user, credentials: {code, pin}};
}
