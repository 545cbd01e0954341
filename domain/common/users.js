export function getUserName(user) {
  return user.name ?? user.email;
}

/** Returns the lookup of `getUserName`. Of several fields, a lookup reads the first that is not null. */
export function createUserNameLookup(foreignKey) {
  return [foreignKey, 'users', 'name', 'email'];
}
