import {checkDatabaseServer} from './database.js';

await checkDatabaseServer().catch(error => {
  console.error(error.message);
  process.exit(1);
});
