import {
  createTables,
  HASH,
  ID,
  JSON_TEXT,
  KEYWORD,
  RECORD_COLUMNS,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export function up(db) {
  return createTables(db, {
    counters: `
      name VARCHAR(64) NOT NULL PRIMARY KEY,
      value BIGINT NOT NULL`,
    job_leases: `
      name VARCHAR(64) NOT NULL PRIMARY KEY,
      expiresAt ${TIMESTAMP} NOT NULL`,
    companies: `${RECORD_COLUMNS},
      name VARCHAR(255) NOT NULL,
      currency CHAR(3) NOT NULL,
      email VARCHAR(254),
      phone VARCHAR(40),
      address ${JSON_TEXT}`,
    warehouses: `${RECORD_COLUMNS},
      name VARCHAR(255) NOT NULL UNIQUE,
      timeZone VARCHAR(64) NOT NULL,
      address ${JSON_TEXT}`,
    users: `${RECORD_COLUMNS},
      kind ${KEYWORD} NOT NULL,
      email VARCHAR(254) COLLATE utf8mb4_bin UNIQUE,
      name VARCHAR(255),
      role ${KEYWORD} NOT NULL,
      warehouseId ${ID} NOT NULL,
      active BOOLEAN NOT NULL,
      FOREIGN KEY (warehouseId) REFERENCES warehouses (id)`,
    sign_in_codes: `
      email VARCHAR(254) COLLATE utf8mb4_bin NOT NULL PRIMARY KEY,
      salt ${ID} NOT NULL,
      codeHash ${HASH} NOT NULL,
      attemptCount INT NOT NULL,
      expiresAt ${TIMESTAMP} NOT NULL`,
    rate_limits: `
      keyHash ${HASH} NOT NULL,
      expiresAt ${TIMESTAMP} NOT NULL,
      requestCount INT NOT NULL,
      PRIMARY KEY (keyHash, expiresAt)`,
    auth_tokens: `
      tokenHash ${HASH} NOT NULL PRIMARY KEY,
      userId ${ID} NOT NULL,
      createdAt ${TIMESTAMP} NOT NULL,
      lastUsedAt ${TIMESTAMP},
      deviceName VARCHAR(255),
      lastSyncAt ${TIMESTAMP},
      unsentCount INT NOT NULL DEFAULT 0,
      FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
    record_history: `
      id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
      collection ${KEYWORD} NOT NULL,
      recordId ${ID} NOT NULL,
      version INT NOT NULL,
      action ${KEYWORD} NOT NULL,
      changes ${JSON_TEXT} NOT NULL,
      userName VARCHAR(255),
      createdAt ${TIMESTAMP} NOT NULL,
      INDEX (recordId)`,
    change_feed: `
      id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
      sequenceNumber BIGINT UNIQUE,
      warehouseId ${ID},
      recordCount INT NOT NULL,
      changedIds ${JSON_TEXT} NOT NULL,
      events ${JSON_TEXT},
      createdAt ${TIMESTAMP} NOT NULL`,
  });
}
