import {reorderRuleRecord} from '@aisleworks/domain/features/planning/reorderRules.js';
import Repository from '../../../records/Repository.js';

export const reorderRuleRepository = new Repository(reorderRuleRecord, {
  listPlannedLines: rule => [rule],
});
