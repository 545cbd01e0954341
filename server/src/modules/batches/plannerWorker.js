export {planBatches as default} from '@aisleworks/domain/features/batches/planBatches.js';
