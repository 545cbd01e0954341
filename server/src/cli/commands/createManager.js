import {parseInput} from '@aisleworks/domain/common/errors.js';
import {emailField} from '@aisleworks/domain/common/fields.js';
import {warehouseInputSchema} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {z} from 'zod';
import {runInTransaction} from '../../database/transactions.js';
import {createManager} from '../../modules/company/users/service.js';

const optionsSchema = z.object({
  email: emailField,
  warehouse: warehouseInputSchema.shape.name,
  'time-zone': warehouseInputSchema.shape.timeZone,
});

export default {
  name: 'create-manager',
  usage: '--email E --warehouse NAME --time-zone TZ',
  options: {
    email: {type: 'string'},
    warehouse: {type: 'string'},
    'time-zone': {type: 'string'},
  },

  async run({db, values}) {
    const {
      email,
      warehouse: warehouseName,
      'time-zone': timeZone,
    } = parseInput(optionsSchema, values);
    await runInTransaction(db, trx =>
      createManager(trx, {email, warehouseName, timeZone}),
    );
    console.log(`${email} can now sign in as a manager of ${warehouseName}.`);
  },
};
