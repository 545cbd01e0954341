/**
 * Resolves with the rows of `sql`, run by mysql2 on the pool or transaction `db`. For statements
 * that run per scan, where compiling and tracking them in knex would cost more than sending them.
 * `values` follow mysql2's placeholder rules: an array becomes a list, and must not be empty.
 */
export async function runSql(db, sql, values) {
  const connection = await db.client.acquireConnection();
  try {
    if (db.isTransaction && db.isCompleted()) {
      throw new Error('runSql was called with a completed transaction as db');
    }
    return await new Promise((resolve, reject) =>
      connection.query(sql, values, (error, rows) =>
        error ? reject(error) : resolve(rows),
      ),
    );
  } finally {
    db.client.releaseConnection(connection);
  }
}
