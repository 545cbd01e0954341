import customerReturn from './customerReturn.js';
import supplierReturn from './supplierReturn.js';

export default {handlers: [customerReturn, supplierReturn]};
