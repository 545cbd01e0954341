import {warrantyClaimRecord} from './claims.js';
import {claimIssueHandler, claimReplacementHandler} from './handlers.js';

export default {
  records: [warrantyClaimRecord],
  handlers: [claimIssueHandler, claimReplacementHandler],
};
