import {salesOrderRepository} from './repository.js';

export default {repository: salesOrderRepository};
