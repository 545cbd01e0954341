import {purchaseOrderRepository} from './repository.js';

export default {repository: purchaseOrderRepository};
