import adjust from './adjust.js';
import count from './count.js';
import transfer from './transfer.js';

export default {handlers: [transfer, adjust, count]};
