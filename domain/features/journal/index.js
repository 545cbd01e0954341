import landedCost from './landedCost.js';
import revaluation from './revaluation.js';

export default {handlers: [revaluation, landedCost]};
