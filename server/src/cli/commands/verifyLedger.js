import {verifyLedger} from '../../modules/ledger/queries/verifyLedger.js';

export default {
  name: 'verify-ledger',
  usage: '',

  async run({db}) {
    const {entryCount, differences} = await verifyLedger(db);
    differences.forEach(difference => console.log(JSON.stringify(difference)));
    console.log(
      `Checked ${entryCount} ledger entries: ${differences.length} differences.`,
    );
    process.exitCode = differences.length > 0 ? 1 : 0;
  },
};
