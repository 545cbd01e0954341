import {runInTransaction} from '../../database/transactions.js';
import {pauseInvoicing} from '../../modules/invoices/pauses.js';

export default {
  name: 'pause-invoicing',
  usage: '',

  async run({db}) {
    await runInTransaction(db, trx =>
      pauseInvoicing(trx, [{postedAt: new Date().toISOString()}]),
    );
    console.log(
      'Invoicing and accounting exports wait until a manager confirms the last numbers.',
    );
  },
};
