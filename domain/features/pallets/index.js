import palletMove from './palletMove.js';

export default {handlers: [palletMove]};
