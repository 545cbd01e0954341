import {workOrderRepository} from './repository.js';

export default {repository: workOrderRepository};
