/** Locks the named counter until `trx` ends and returns its value. It also serves as a mutex. */
export async function lockCounter(trx, name) {
  await trx('counters')
    .insert({name, value: 0})
    .onConflict('name')
    .merge(['name']);
  // A locking read returns the current value in a snapshot transaction too.
  return (await trx('counters').where({name}).forUpdate().first('value')).value;
}

export async function setCounter(trx, name, value) {
  await trx('counters').where({name}).update({value});
}
