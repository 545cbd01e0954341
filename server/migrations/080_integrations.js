import {
  createTables,
  ID,
  JSON_TEXT,
  KEYWORD,
  RECORD_COLUMNS,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export function up(db) {
  return createTables(db, {
    webhooks: `${RECORD_COLUMNS},
      name VARCHAR(255) NOT NULL,
      url VARCHAR(2000) NOT NULL,
      eventTypes ${JSON_TEXT} NOT NULL,
      active BOOLEAN NOT NULL`,
    webhook_secrets: `
      webhookId ${ID} NOT NULL PRIMARY KEY,
      secret VARCHAR(64) NOT NULL,
      FOREIGN KEY (webhookId) REFERENCES webhooks (id) ON DELETE CASCADE`,
    webhook_deliveries: `
      id ${ID} NOT NULL PRIMARY KEY,
      webhookId ${ID} NOT NULL,
      eventType ${KEYWORD} NOT NULL,
      body ${JSON_TEXT} NOT NULL,
      status ${KEYWORD} NOT NULL,
      attemptCount INT NOT NULL,
      createdAt ${TIMESTAMP} NOT NULL,
      nextAttemptAt ${TIMESTAMP},
      lastAttemptAt ${TIMESTAMP},
      responseStatus INT,
      failureReason ${KEYWORD},
      INDEX (webhookId, id),
      INDEX (webhookId, status),
      INDEX (webhookId, nextAttemptAt),
      INDEX (createdAt),
      FOREIGN KEY (webhookId) REFERENCES webhooks (id) ON DELETE CASCADE`,
  });
}
