import {bomRecord} from './boms.js';
import componentReturn from './componentReturn.js';
import issue from './issue.js';
import output from './output.js';
import {workOrderRecord} from './workOrders.js';

export default {
  records: [bomRecord, workOrderRecord],
  handlers: [issue, output, componentReturn],
};
