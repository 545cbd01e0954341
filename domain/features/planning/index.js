import {reorderRuleRecord} from './reorderRules.js';

export default {records: [reorderRuleRecord]};
