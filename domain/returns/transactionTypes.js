import {z} from 'zod';
import componentReturn from '../production/componentReturn.js';
import customerReturn from './customerReturn.js';
import supplierReturn from './supplierReturn.js';

const HANDLERS_BY_REF_TYPE = {
  salesOrder: customerReturn,
  purchaseOrder: supplierReturn,
  workOrder: componentReturn,
};

const getHandler = ({refType}) => HANDLERS_BY_REF_TYPE[refType];

// `refType` selects the handler, so it has no default here.
const schema = z.discriminatedUnion(
  'refType',
  Object.entries(HANDLERS_BY_REF_TYPE).map(([refType, handler]) =>
    handler.schema.safeExtend({refType: z.literal(refType)}),
  ),
  `Use one of: ${Object.keys(HANDLERS_BY_REF_TYPE).join(', ')}.`,
);

export default {
  return: {
    schema,
    permission: transaction => getHandler(transaction)?.permission,
    defaultBinKind: transaction => getHandler(transaction)?.defaultBinKind,
    listImpliedLines: (state, transaction) =>
      getHandler(transaction).listImpliedLines?.(state, transaction),
    applyEffects: (posting, transaction) =>
      getHandler(transaction).applyEffects(posting, transaction),
  },
};
