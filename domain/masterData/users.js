export function getUserName(user) {
  return user.name ?? user.email;
}
