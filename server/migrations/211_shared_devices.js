import {
  addColumns,
  createTables,
  HASH,
  ID,
  RECORD_COLUMNS,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createTables(db, {
    device_enrolments: `${RECORD_COLUMNS},
      name VARCHAR(255) NOT NULL,
      warehouseId ${ID} NOT NULL,
      idleMinutes INT NOT NULL,
      active BOOLEAN NOT NULL,
      tokenHash ${HASH} UNIQUE,
      FOREIGN KEY (warehouseId) REFERENCES warehouses (id)`,
    badges: `
      id ${ID} NOT NULL PRIMARY KEY,
      userId ${ID} NOT NULL UNIQUE,
      codeHash ${HASH} NOT NULL UNIQUE,
      pinHash ${HASH} NOT NULL,
      attemptCount INT NOT NULL,
      issuedAt ${TIMESTAMP} NOT NULL,
      FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  });
  // `badgeId` has no foreign key, because a token still identifies its author after the badge is deleted.
  await addColumns(
    db,
    'auth_tokens',
    'badgeId',
    `ADD badgeId ${ID}, ADD enrolmentId ${ID}`,
  );
}
